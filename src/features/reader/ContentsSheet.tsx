import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import type { Heading } from '@/device/webView/article/messages';
import { ListRow, Sheet } from '@/ui';
import { useArticleEvents, type Channel } from './articleChannel';

export function ContentsSheet({ channel, onDismiss }: { channel: Channel; onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  const [contents, setContents] = useState<{ headings: Heading[]; current: number }>();
  useArticleEvents(channel, (event) => {
    if (event.type === 'contents') setContents(event);
    if (event.type === 'ready') channel.send({ type: 'listContents' });
  });
  useEffect(() => channel.send({ type: 'listContents' }), [channel]);
  if (!contents) return null;

  const { headings, current } = contents;
  return (
    <Sheet title={t`Contents`} onDismiss={onDismiss}>
      {headings.length === 0 && <ListRow title={t`This article has no headings.`} />}
      {headings.map(({ title, depth }, index) => (
        <ListRow
          key={index}
          testID="contents-heading"
          title={title}
          indent={depth}
          value={index === current ? t`You are here` : undefined}
          onPress={() => {
            onDismiss();
            channel.send({ type: 'goToHeading', index });
          }}
        />
      ))}
    </Sheet>
  );
}
