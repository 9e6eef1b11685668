import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONCEALED, hideFromAppSwitcher } from '@/device/lock/concealment';
import { isOpenElsewhere } from '@/device/app/otherInstance';
import { useLock, watchLock } from '@/features/lock/lock';
import { collectShares } from '@/features/save/shares';
import { LockScreen } from './LockScreen';
import { OpenElsewhere } from './OpenElsewhere';

/** Everything that can show a bookmark goes inside, overlays included. Native modals would show above it. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const [isWatching, setWatching] = useState(false);
  const [isSecondTab, setSecondTab] = useState(false);
  useEffect(() => {
    void isOpenElsewhere().then(setSecondTab);
    setWatching(true);
    return watchLock();
  }, []);
  useEffect(collectShares, []);

  if (isSecondTab) return <OpenElsewhere />;
  // Android keeps the state of the last run when it makes the activity anew.
  return isWatching && <Gate>{children}</Gate>;
}

function Gate({ children }: { children: ReactNode }): ReactNode {
  const enabled = useLock((state) => state.enabled);
  const locked = useLock((state) => state.locked);
  // iOS shows an app that is only inactive in its app switcher, and its blur takes a moment.
  const concealed = useLock((state) => state.locked || (!!state.enabled && state.presence === 'inactive'));
  // Once mounted the screens stay so, which keeps the user's place, a half-typed form and a picker's result.
  const [hasOpened, setOpened] = useState(false);
  if (!locked && !hasOpened) setOpened(true);
  useEffect(() => (enabled ? hideFromAppSwitcher() : undefined), [enabled]);

  return (
    <View style={styles.fill}>
      <View collapsable={false} {...(concealed && CONCEALED)} style={[styles.fill, concealed && CONCEALED.style]}>
        {hasOpened && children}
      </View>
      {locked && enabled && <LockScreen />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
