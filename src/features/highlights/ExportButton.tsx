import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { highlightsAsMarkdown, type HighlightQuery } from '@/core';
import { saveTextFile, shareTextFile } from '@/device/storage/files';
import { useWorkspace } from '@/features/account/workspace';
import { FAULT_TEXT } from '@/features/log/faultText';
import { log } from '@/features/log/log';
import { ActionMenu, Button, IconButton, showToast } from '@/ui';

interface ExportButtonProps {
  query: HighlightQuery;
  count: number;
  /** With its words, and not only its icon. */
  labelled?: boolean;
}

/** Exports the highlights that match, as Markdown. */
export function ExportButton({ query, count, labelled }: ExportButtonProps): ReactNode {
  const { t } = useLingui();
  const { highlights } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);

  async function run(way: 'save' | 'share'): Promise<void> {
    try {
      const articles = await highlights.list(query);
      const exported = articles.reduce((sum, article) => sum + article.highlights.length, 0);
      const name = `highlights-${new Date().toISOString().slice(0, 10)}.md`;
      const file = { name, mimeType: 'text/markdown', text: highlightsAsMarkdown(articles) };
      if (way === 'share') await shareTextFile(file);
      else if (await saveTextFile(file)) {
        showToast(plural(exported, { one: 'Exported # highlight', other: 'Exported # highlights' }));
      }
    } catch (error) {
      showToast(`${t`Couldn't write the file`}\n${t(FAULT_TEXT[log.failure('export', error)])}`);
    }
  }

  const button = { label: t`Export highlights`, icon: 'export-variant', onPress: () => setIsOpen(true) } as const;
  return (
    <>
      {labelled ? <Button mode="outlined" {...button} /> : <IconButton {...button} />}
      {isOpen && (
        <ActionMenu
          title={t`Export as Markdown`}
          subtitle={plural(count, { one: '# highlight', other: '# highlights' })}
          items={[
            { label: t`Save the file`, icon: 'content-save-outline', onPress: () => void run('save') },
            { label: t`Share the file`, icon: 'share-variant-outline', onPress: () => void run('share') },
          ]}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
