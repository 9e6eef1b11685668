import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { draftLink, shortenToBytes, type SharedLink } from '@/core';
import { Card, ListRow, SectionLabel, Text } from '@/ui';
import type { DraftControl } from './useBookmarkForm';

const MAX_OFFERED = 100;
const SHOWN_BYTES = 120;

interface OtherLinksProps {
  control: DraftControl;
  links: readonly SharedLink[];
  ticked: readonly SharedLink[];
  onChange(ticked: readonly SharedLink[]): void;
}

export function OtherLinks({ control, links, ticked, onChange }: OtherLinksProps): ReactNode {
  const { t } = useLingui();
  const keepTracking = useWatch({ control, name: 'keepTracking' });
  const rows = links.slice(0, MAX_OFFERED).map((link) => ({ link, saved: draftLink({ url: link.url, keepTracking }) }));
  const savable = rows.filter(({ saved }) => saved.ok).map(({ link }) => link);
  const all = ticked.length === savable.length;
  const count = links.length;
  const notShown = count - rows.length;

  return (
    <>
      <SectionLabel>{plural(count, { one: '# more link was shared', other: '# more links were shared' })}</SectionLabel>
      <Card>
        {savable.length > 1 && (
          <ListRow kind="checkbox" title={t`Include all`} checked={all} onPress={() => onChange(all ? [] : savable)} />
        )}
        {rows.map(({ link, saved }) => {
          const address = shortenToBytes(saved.ok ? saved.value : link.url, SHOWN_BYTES);
          const checked = ticked.includes(link);
          return (
            <ListRow
              key={link.url}
              kind="checkbox"
              title={shortenToBytes(link.title, SHOWN_BYTES) || address}
              detail={saved.ok ? link.title && address : t`Too long: a link can have 4,096 characters`}
              disabled={!saved.ok}
              checked={checked}
              onPress={() => onChange(savable.filter((other) => (other === link ? !checked : ticked.includes(other))))}
            />
          );
        })}
      </Card>
      <Text variant="detail">{t`Ticked links get the same tags and folder.`}</Text>
      {notShown > 0 && (
        <Text variant="detail">
          {plural(notShown, {
            one: '# is not shown. To bring in all of them, import the text as a file in Settings.',
            other: '# are not shown. To bring in all of them, import the text as a file in Settings.',
          })}
        </Text>
      )}
    </>
  );
}
