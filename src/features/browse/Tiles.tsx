import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BrowseScreenProps } from '@/features/common/routes';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { GUTTER, Icon, makeStyles, RADIUS, Text, Touchable, useLargeText, type IconName } from '@/ui';
import { COLLECTIONS } from './collections';

/** The ways into the library other than its folders. */
export function Tiles(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { navigate } = useNavigation<BrowseScreenProps<'Overview'>['navigation']>();
  const { data: totals } = useLibraryQuery(['bookmarks', 'trash', 'folders'], ['totals'], ({ library }) =>
    library.bookmarks.totals(),
  );
  const { data: highlights } = useLibraryQuery(['highlights'], ['highlightCount'], (all) => all.highlights.count({}));
  const collection = (name: keyof typeof COLLECTIONS): ReactNode => (
    <Tile
      title={t(COLLECTIONS[name].title)}
      icon={COLLECTIONS[name].icon}
      count={totals?.[name]}
      onPress={() => navigate('Filtered', { collection: name })}
    />
  );
  return (
    <View style={styles.tiles}>
      {collection('starred')}
      <Tile title={t`Highlights`} icon="marker" count={highlights} onPress={() => navigate('Highlights')} />
      {collection('unfiled')}
      <Tile title={t`Tags`} icon="pound" onPress={() => navigate('Tags')} />
      {collection('untagged')}
      <Tile title={t`Sites`} icon="web" onPress={() => navigate('Sites')} />
      {collection('broken')}
      <Tile
        title={t`Duplicates`}
        icon="content-duplicate"
        count={totals?.duplicates}
        onPress={() => navigate('Duplicates')}
      />
      <Tile title={t`Trash`} icon="trash-can-outline" count={totals?.trash} onPress={() => navigate('Trash')} />
      <Tile title={t`Tidy`} icon="broom" onPress={() => navigate('Tidy')} />
    </View>
  );
}

interface TileProps {
  title: string;
  icon: IconName;
  count?: number;
  onPress(): void;
}

function Tile({ title, icon, count, onPress }: TileProps): ReactNode {
  const { i18n } = useLingui();
  const styles = useStyles();
  const large = useLargeText();
  const number = count ? i18n.number(count) : undefined;
  return (
    <Touchable label={title} accessibilityHint={number} onPress={onPress} style={[styles.tile, large && styles.wide]}>
      <View style={styles.content}>
        {!large && <Icon name={icon} tone="primary" />}
        <View style={styles.words}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          {number && (
            <Text variant="detail" style={styles.count}>
              {number}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: GUTTER, paddingTop: 2 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.tonal,
  },
  wide: { flexBasis: '100%' },
  content: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 10, paddingVertical: 4 },
  // Where the count has no room beside the title, it goes under it.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  title: { maxWidth: '100%' },
  count: { fontVariant: ['tabular-nums'] },
}));
