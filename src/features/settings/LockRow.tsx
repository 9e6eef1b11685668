import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { runEdit } from '@/features/common/runEdit';
import { disableLock, enableLock, useLock } from '@/features/lock/lock';
import { ListRow } from '@/ui';

export function LockRow(): ReactNode {
  const { t } = useLingui();
  const enabled = useLock((lock) => !!lock.enabled);
  const available = useLock((lock) => lock.available);
  return (
    <ListRow
      kind="switch"
      icon="lock-outline"
      title={t`App lock`}
      detail={
        available
          ? t`Asks for biometrics or your PIN every time Tassel opens`
          : t`Set up a PIN or biometrics in the phone's settings first`
      }
      checked={enabled}
      disabled={!available && !enabled}
      onPress={() =>
        runEdit(() => (enabled ? disableLock(t`Turn off the app lock`) : enableLock(t`Turn on the app lock`)))
      }
    />
  );
}
