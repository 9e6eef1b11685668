import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isWebLink, type Bookmark } from '@/core';
import { linkActions } from '@/features/bookmark/linkActions';
import { useKeepOffline } from '@/features/offline/useKeepOffline';
import { SimilarSheet } from '@/features/similar/SimilarSheet';
import { Icon, ListRow, makeStyles, RADIUS, Sheet, Text, Touchable, useLargeText, type MenuItem } from '@/ui';
import { FilingSheet, type FilingChange } from '../selection/FilingSheet';
import { describeTriage, type Triage } from '../triage/triage';
import { useListNavigation } from '../useListNavigation';
import type { CardActions } from './CardContext';

interface Props {
  bookmark: Bookmark;
  actions: CardActions;
  queueTag: string;
  onDismiss(): void;
}

export function CardMenu({ bookmark, actions, queueTag, onDismiss }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const large = useLargeText();
  const navigation = useListNavigation();
  const keepOffline = useKeepOffline();
  const [step, setStep] = useState<'menu' | 'similar' | FilingChange>('menu');
  const { id, url, title, readOnly } = bookmark;
  const selection = { ids: [id] };
  const onTheWeb = isWebLink(url);

  if (step === 'similar') return <SimilarSheet bookmark={bookmark} onOpen={actions.open} onDismiss={onDismiss} />;
  if (step !== 'menu') {
    const describeMove = (moved: number): string => (moved > 0 ? t`Bookmark moved` : t`It is in that folder already`);
    return <FilingSheet change={step} selection={selection} describeMove={describeMove} onDismiss={onDismiss} />;
  }

  const closing = (act: () => unknown) => (): void => {
    onDismiss();
    act();
  };
  const triage = (kind: Triage): MenuItem => ({
    ...describeTriage(kind, bookmark, queueTag),
    onPress: closing(() => actions.triage(kind, bookmark)),
  });
  const filing: MenuItem[] = readOnly
    ? []
    : [
        triage('star'),
        triage('readLater'),
        { label: t`Move`, icon: 'folder-move-outline', onPress: () => setStep('move') },
        { label: t`Tag`, icon: 'tag-plus-outline', onPress: () => setStep('add') },
      ];
  const rows: (MenuItem | false)[] = [
    ...(large ? filing : []),
    {
      label: readOnly ? t`Details` : t`Edit`,
      icon: readOnly ? 'information-outline' : 'pencil-outline',
      onPress: closing(() => navigation.navigate('Save', { bookmarkId: id })),
    },
    onTheWeb && {
      label: t`Open in browser`,
      icon: 'open-in-new',
      onPress: closing(() => linkActions.openInBrowser(bookmark)),
    },
    { label: t`Copy link`, icon: 'content-copy', onPress: closing(() => linkActions.copy(bookmark)) },
    { label: t`Share`, icon: 'share-variant-outline', onPress: closing(() => linkActions.share(bookmark)) },
    onTheWeb && {
      label: t`Keep offline`,
      icon: 'arrow-down-circle-outline',
      onPress: closing(() => keepOffline(selection)),
    },
    readOnly && { label: t`Copy to`, icon: 'folder-multiple-plus-outline', onPress: () => setStep('copy') },
    { label: t`Similar`, icon: 'set-center', onPress: () => setStep('similar') },
    { label: t`Select`, icon: 'checkbox-marked-outline', onPress: closing(() => actions.toggle(id)) },
    !readOnly && { ...triage('delete'), destructive: true },
  ];

  return (
    <Sheet title={title || url} subtitle={readOnly ? t`In a read-only shared folder` : url} onDismiss={onDismiss}>
      <View role="menu" aria-label={title || url}>
        {!large && !readOnly && (
          <View style={styles.tiles}>
            {[filing.slice(0, 2), filing.slice(2)].map((pair, at) => (
              <View key={at} style={styles.pair}>
                {pair.map(({ label, icon, onPress }) => (
                  <Touchable key={label} role="menuitem" label={label} onPress={onPress} style={styles.tile}>
                    <>
                      <Icon name={icon} tone="primary" />
                      <Text variant="detail" tone="text" style={styles.label}>
                        {label}
                      </Text>
                    </>
                  </Touchable>
                ))}
              </View>
            ))}
          </View>
        )}
        {rows
          .filter((row) => row !== false)
          .map(({ label, ...row }) => (
            <ListRow key={label} {...row} kind="menuitem" title={label} />
          ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  // Where four don't fit in a row, none is left alone in the next.
  pair: { flexGrow: 1, flexDirection: 'row', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    paddingHorizontal: 6,
    borderRadius: RADIUS.button,
    backgroundColor: colors.tonal,
  },
  label: { textAlign: 'center', fontWeight: '500' },
}));
