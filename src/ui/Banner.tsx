import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement, useLargeText } from './accessibility';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { GUTTER, makeStyles, RADIUS } from './theme';

export interface BannerProps {
  text: string;
  detail?: string;
  tone?: 'info' | 'error';
  icon?: IconName;
  actions?: Action[];
  children?: ReactNode;
  testID?: string;
}

/** A message in the flow of a screen. It is spoken when it appears. */
export function Banner({ text, detail, tone = 'info', icon, actions = [], children, testID }: BannerProps): ReactNode {
  const styles = useStyles();
  const large = useLargeText();
  const failed = tone === 'error';
  useAnnouncement(text);
  return (
    <View style={[styles.banner, failed && styles.failed]} testID={testID}>
      <View style={[styles.message, large && styles.wholeRow]}>
        <Icon
          name={icon ?? (failed ? 'alert-circle-outline' : 'information-outline')}
          size={20}
          tone={failed ? 'error' : 'primary'}
        />
        <View style={styles.words} role={failed ? 'alert' : 'status'}>
          <Text variant="label">{text}</Text>
          {!!detail && (
            <Text variant="detail" tone="text">
              {detail}
            </Text>
          )}
          {children}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} mode="text" />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
    backgroundColor: colors.tonal,
  },
  failed: { backgroundColor: colors.errorTonal },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, flexDirection: 'row', gap: 10, padding: GUTTER },
  wholeRow: { flexBasis: '100%' },
  words: { flex: 1, gap: 2 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingHorizontal: 4 },
}));
