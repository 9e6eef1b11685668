import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDeleteBookmarks } from '@/features/bookmark/useDeleteBookmarks';
import { useKeepOffline } from '@/features/offline/useKeepOffline';
import { useWorkspace } from '@/features/account/workspace';
import {
  ActionMenu,
  Icon,
  makeStyles,
  RADIUS,
  Text,
  Touchable,
  useToastClearance,
  type MenuItem,
  useLargeText,
} from '@/ui';
import { useListNavigation } from '../useListNavigation';
import { FilingSheet, type FilingChange } from './FilingSheet';
import { shareSelection } from './shareSelection';
import { useAllReadOnly } from './useAllReadOnly';
import { selectionOf, type Picks } from './useSelection';

export function SelectionActions({ picks, onDone }: { picks: Picks; onDone(): void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const large = useLargeText();
  const [height, setHeight] = useState(0);
  const { library } = useWorkspace();
  const navigation = useListNavigation();
  const deleteBookmarks = useDeleteBookmarks();
  const keepOffline = useKeepOffline();
  const [sheet, setSheet] = useState<FilingChange | 'more' | null>(null);
  const selection = selectionOf(picks);
  const readOnly = useAllReadOnly(picks);
  const close = () => setSheet(null);
  useToastClearance(height);

  const edits: MenuItem[] = [
    { label: t`Add tags`, icon: 'tag-plus-outline', onPress: () => setSheet('add') },
    { label: t`Move`, icon: 'folder-move-outline', onPress: () => setSheet('move') },
    {
      label: t`Delete`,
      icon: 'trash-can-outline',
      onPress: () => void deleteBookmarks(selection).then((done) => done && onDone()),
    },
    { label: t`More`, icon: 'dots-horizontal', onPress: () => setSheet('more') },
  ];
  const untag: MenuItem = { label: t`Remove tags`, icon: 'tag-minus-outline', onPress: () => setSheet('remove') };
  const copy: MenuItem = { label: t`Copy to`, icon: 'folder-multiple-plus-outline', onPress: () => setSheet('copy') };
  const uses: MenuItem[] = [
    { label: t`Share`, icon: 'share-variant-outline', onPress: () => void shareSelection(library, selection) },
    { label: t`Export`, icon: 'export', onPress: () => navigation.navigate('Export', { selection }) },
    {
      label: t`Keep offline`,
      icon: 'arrow-down-circle-outline',
      onPress: () => {
        keepOffline(selection);
        onDone();
      },
    },
  ];

  return (
    <View style={[styles.bar, large && styles.wraps]} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {(readOnly ? [copy, ...uses] : edits).map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          style={[styles.button, large ? styles.asWideAsItsLabel : styles.even]}
        >
          <View style={styles.content}>
            {!large && <Icon name={icon} tone="primary" />}
            <Text variant="detail" tone={large ? 'primary' : 'text'} style={styles.label}>
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
      {sheet && sheet !== 'more' && (
        <FilingSheet
          change={sheet}
          selection={selection}
          describeMove={(changed) => plural(changed, { one: '# bookmark moved', other: '# bookmarks moved' })}
          onDone={onDone}
          onDismiss={close}
        />
      )}
      {sheet === 'more' && <ActionMenu title={t`Selected bookmarks`} items={[untag, ...uses]} onDismiss={close} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    padding: 4,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  wraps: { flexWrap: 'wrap' },
  button: { borderRadius: RADIUS.button },
  even: { flex: 1, justifyContent: 'flex-start' },
  asWideAsItsLabel: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 8 },
  content: { alignItems: 'center', gap: 2, paddingVertical: 4 },
  label: { textAlign: 'center' },
}));
