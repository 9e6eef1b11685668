import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { highlightsAsMarkdown, type HighlightQuery } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { FAULT_TEXT } from '@/features/log/faultText';
import { log } from '@/features/log/log';
import { deliverExport, type ExportWay } from '@/features/transfer/deliverExport';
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

  async function run(way: ExportWay): Promise<void> {
    try {
      const articles = await highlights.list(query);
      const exported = articles.reduce((sum, article) => sum + article.highlights.length, 0);
      const saved = plural(exported, { one: 'Exported # highlight', other: 'Exported # highlights' });
      await deliverExport(way, { of: 'highlights', format: 'md', text: highlightsAsMarkdown(articles) }, saved);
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
