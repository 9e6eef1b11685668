import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import type { Bookmark } from '@/core';
import { useSiteIcon } from '@/features/bookmark/useImage';
import { Icon, makeStyles, RADIUS, Text, useColors } from '@/ui';
import { initialOf } from './cardText';

type Named = Pick<Bookmark, 'site' | 'title'>;

export function SiteIcon({ site, title }: Named): ReactNode {
  const styles = useStyles();
  const [undrawable, setUndrawable] = useState<string>();
  const uri = useSiteIcon(site);
  if (!uri || uri === undrawable) return <Monogram site={site} title={title} />;
  return (
    <View aria-hidden style={[styles.square, styles.plate]} testID="site-icon">
      <Image source={{ uri }} alt="" onError={() => setUndrawable(uri)} fadeDuration={0} style={styles.picture} />
    </View>
  );
}

function Monogram({ site, title }: Named): ReactNode {
  const styles = useStyles();
  const { monograms } = useColors();
  const tint = [...site].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % monograms.length;
  return (
    <View aria-hidden style={[styles.square, { backgroundColor: monograms[tint] }]}>
      {site ? (
        <Text variant="title" allowFontScaling={false}>
          {initialOf(site, title)}
        </Text>
      ) : (
        <Icon name="code-tags" size={18} tone="text" />
      )}
    </View>
  );
}

export function PickMark({ picked }: { picked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.square, picked ? styles.picked : styles.unpicked]}>
      {picked && <Icon name="check" size={20} tone="onPrimary" />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  square: {
    width: 32,
    height: 32,
    marginTop: 3,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plate: { backgroundColor: colors.iconPlate },
  picture: { width: 22, height: 22, borderRadius: 3 },
  picked: { backgroundColor: colors.primary },
  unpicked: { borderWidth: 1.5, borderColor: colors.outline },
}));
