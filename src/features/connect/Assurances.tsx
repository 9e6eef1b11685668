import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/ui';

export function Assurances(): ReactNode {
  const { t } = useLingui();
  const lines: [IconName, string][] = [
    ['key-outline', t`You sign in on your server's own page. Tassel never sees your password.`],
    ['shield-check-outline', t`No analytics, no ads and no third-party servers.`],
  ];
  return (
    <View style={styles.list}>
      {lines.map(([icon, text]) => (
        <View key={icon} style={styles.line}>
          <Icon name={icon} size={18} tone="primary" />
          <Text variant="detail" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 'auto', gap: 10, paddingHorizontal: 4, paddingTop: 8 },
  line: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
