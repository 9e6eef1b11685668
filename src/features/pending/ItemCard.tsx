import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { copyText } from '@/device/otherApps/clipboard';
import {
  Button,
  Card,
  GUTTER,
  Icon,
  makeStyles,
  RADIUS,
  showToast,
  Text,
  type Action,
  type IconName,
  type Tone,
} from '@/ui';

interface Props {
  icon: IconName;
  tone: Tone;
  caption: string;
  subject: string;
  /** Text that would otherwise be lost. It is shown whole, with a button that copies it. */
  keptText?: string;
  actions: (Action & { destructive?: boolean })[];
  testID: string;
  children: ReactNode;
}

export function ItemCard({ icon, tone, caption, subject, keptText, actions, testID, children }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const copy = (text: string): Action => ({
    label: t`Copy text`,
    onPress: () => void copyText(text).then(() => showToast(t`Text copied`)),
  });
  return (
    <Card testID={testID}>
      <View style={styles.body}>
        <View style={styles.caption}>
          <Icon name={icon} size={18} tone={tone} />
          <Text variant="label" tone="secondaryText" style={styles.grow}>
            {caption}
          </Text>
        </View>
        {!!subject && (
          <Text variant="title" numberOfLines={2}>
            {subject}
          </Text>
        )}
        {children}
        {!!keptText && (
          <Text selectable variant="detail" tone="text" style={styles.kept}>
            {keptText}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {[...(keptText ? [copy(keptText)] : []), ...actions].map((action) => (
          <Button key={action.label} mode="text" accessibleName={`${action.label}: ${subject}`} {...action} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  body: { padding: GUTTER, paddingBottom: 0, gap: 4 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  grow: { flex: 1 },
  kept: { marginTop: 4, padding: 10, borderRadius: RADIUS.card, backgroundColor: colors.background },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
