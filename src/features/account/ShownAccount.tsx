import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Sheet, Text, TOUCH_TARGET, Touchable } from '@/ui';
import { accountName } from './accountName';
import { AccountOptions } from './AccountOptions';
import { useOverview } from './session';
import { useWorkspace } from './workspace';

/** Says whose bookmarks these are, and opens the switcher. With one account there is nothing to say. */
export function ShownAccount(): ReactNode {
  const { t } = useLingui();
  const [switching, setSwitching] = useState(false);
  const name = accountName(useWorkspace().account);
  const isAlone = useOverview(({ accounts }) => accounts.length < 2);
  const otherIsStuck = useOverview(({ accounts, shownId }) =>
    accounts.some(({ id, trouble }) => trouble && id !== shownId),
  );
  if (isAlone) return null;
  return (
    <>
      <Touchable
        label={t`Account: ${name}`}
        accessibilityHint={otherIsStuck ? t`Another account needs your attention` : undefined}
        onPress={() => setSwitching(true)}
        testID="shown-account"
      >
        <View style={styles.row}>
          <Icon name="account-circle-outline" size={20} tone="primary" />
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon name="menu-down" size={20} />
          {otherIsStuck && <Icon name="alert-circle-outline" size={20} tone="error" />}
        </View>
      </Touchable>
      {switching && (
        <Sheet title={t`Accounts`} onDismiss={() => setSwitching(false)}>
          <AccountOptions onStay={() => setSwitching(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 16 },
  name: { flexShrink: 1 },
});
