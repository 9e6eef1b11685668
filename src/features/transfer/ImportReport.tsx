import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Card,
  Divider,
  GUTTER,
  ListRow,
  ProgressBar,
  READABLE_WIDTH,
  SectionLabel,
  Text,
  VirtualList,
} from '@/ui';
import { formatText, remarkText } from './importText';
import type { ChosenFile, ImportStep } from './useImport';

type Step = Extract<ImportStep, ChosenFile>;

/** What the file holds and, once the import runs, what became of it. */
export function ImportReport({ step, children }: { step: Step; children: ReactNode }): ReactNode {
  return (
    <VirtualList
      data={step.file.remarks}
      renderItem={({ item }) => <ListRow title={item.subject} detail={remarkText(item)} />}
      ListHeaderComponent={<Summary step={step}>{children}</Summary>}
      contentContainerStyle={READABLE_WIDTH}
      focusable
    />
  );
}

function Summary({ step, children }: { step: Step; children: ReactNode }): ReactNode {
  const { t, i18n } = useLingui();
  const { links, folders, tagCount, repeats, remarks, format, leftOut } = step.file;
  const remarkCount = i18n.number(remarks.length);
  const linkCount = links.length;
  const among = useMemo(
    () => ({
      unread: links.filter((link) => link.unread).length,
      favourites: links.filter((link) => link.favourite).length,
      highlights: links.reduce((sum, link) => sum + link.highlights.length, 0),
    }),
    [links],
  );
  const counts: [string, number][] =
    step.kind === 'found'
      ? [
          [t`Folders`, folders.length],
          [t`Tags`, tagCount],
          [t`To read later`, among.unread],
          [t`Starred`, among.favourites],
          [t`Highlights`, among.highlights],
          [t`Repeated in the file`, repeats],
        ]
      : [
          [t`Added`, step.counts.added],
          [t`Merged into saved bookmarks`, step.counts.merged],
          [t`Already saved`, step.counts.unchanged],
          ...(among.highlights > 0 ? [[t`New highlights`, step.counts.highlights] as [string, number]] : []),
        ];
  return (
    <View style={styles.summary}>
      {step.kind === 'found' && step.error && <Banner tone="error" text={step.error} />}
      {step.kind === 'done' && (
        <Banner icon="check" text={t`Import finished`} detail={t`The links will now sync to your server.`} />
      )}
      {step.kind === 'cancelled' && (
        <Banner text={t`Import cancelled`} detail={t`What was imported stays. Import the file again to finish.`} />
      )}
      <Card>
        <View style={styles.heading}>
          <Text variant="display" aria-live="polite">
            {plural(linkCount, { one: '# link', other: '# links' })}
          </Text>
          <Text variant="detail">{`${formatText(format)} · ${step.name}`}</Text>
          {step.kind === 'importing' && (
            <ProgressBar
              label={t`Importing`}
              fraction={(step.counts.added + step.counts.merged + step.counts.unchanged) / Math.max(linkCount, 1)}
            />
          )}
        </View>
        <Divider />
        {counts
          .filter(([, count]) => count > 0 || step.kind === 'importing')
          .map(([title, count]) => (
            <ListRow key={title} title={title} value={i18n.number(count)} />
          ))}
      </Card>
      {children}
      {step.kind === 'found' && (
        <Text variant="detail">{t`Links that you already have gain tags and folders. Nothing is overwritten.`}</Text>
      )}
      {leftOut.length > 0 && (
        <>
          <SectionLabel>{t`In the file, but not imported`}</SectionLabel>
          <Text variant="detail">{leftOut.join(', ')}</Text>
        </>
      )}
      {remarks.length > 0 && <SectionLabel>{t`Skipped or shortened (${remarkCount})`}</SectionLabel>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { padding: GUTTER, paddingTop: 4, gap: GUTTER },
  heading: { padding: 16, gap: 6 },
});
