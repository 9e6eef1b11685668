import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { Bookmark } from '@/core';
import { StoredImage } from '@/features/bookmark/StoredImage';
import { useSiteIcon } from '@/features/bookmark/useImage';
import { makeStyles, RADIUS, useColors } from '@/ui';
import { initialOf } from './cardText';

interface Props extends Pick<Bookmark, 'site' | 'title'> {
  size?: 'small' | 'large';
}

const LETTERS = { small: { fontSize: 11, lineHeight: 18 }, large: { fontSize: 16, lineHeight: 32 } };

/** The site's own icon, or else its monogram. */
export function SiteIcon({ site, title, size = 'large' }: Props): ReactNode {
  const styles = useStyles();
  const { monograms } = useColors();
  const uri = useSiteIcon(site);
  if (uri) return <StoredImage uri={uri} style={[styles[size], styles.plate]} testID="site-icon" />;
  const tint = [...site].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % monograms.length;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles[size], styles.letter, LETTERS[size], { backgroundColor: monograms[tint] }]}
    >
      {initialOf(site, title)}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  small: { width: 18, height: 18, borderRadius: 4 },
  large: { width: 32, height: 32, borderRadius: RADIUS.card },
  plate: { backgroundColor: colors.iconPlate },
  letter: { color: colors.text, fontWeight: '600', textAlign: 'center', overflow: 'hidden' },
}));
