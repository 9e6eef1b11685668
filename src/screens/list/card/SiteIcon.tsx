import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Bookmark } from '../../../core';
import { Icon, makeStyles, RADIUS, Text, useColors } from '../../../ui';

export function SiteIcon({ bookmark }: { bookmark: Bookmark }): ReactNode {
  return <Monogram site={bookmark.site} />;
}

function Monogram({ site }: { site: string }): ReactNode {
  const styles = useStyles();
  const { monograms } = useColors();
  const tint = [...site].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % monograms.length;
  return (
    <View aria-hidden style={[styles.square, { backgroundColor: monograms[tint] }]}>
      {site ? (
        <Text variant="title" allowFontScaling={false}>
          {initialOf(site)}
        </Text>
      ) : (
        <Icon name="code-tags" size={18} tone="text" />
      )}
    </View>
  );
}

/** The W of en.wikipedia.org: short leading labels name a language or a device, not the site. */
function initialOf(site: string): string {
  const labels = site.split('.').slice(0, -1);
  const [letter = ''] = labels.find((label) => label.length > 2) ?? site;
  return letter.toUpperCase();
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
  picked: { backgroundColor: colors.primary },
  unpicked: { borderWidth: 1.5, borderColor: colors.outline },
}));
