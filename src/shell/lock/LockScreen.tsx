import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Image, Keyboard, StyleSheet, View } from 'react-native';
import icon from '../../../assets/icon.png';
import { unlock, useLock } from '@/features/lock/lock';
import { useShares } from '@/features/save/shares';
import { Button, heading, Screen, setAnnouncementsMuted, showToast, Text, useBackButton } from '@/ui';

export function LockScreen(): ReactNode {
  const { t } = useLingui();
  const isPromptDue = useLock(({ promptDue, presence }) => promptDue && presence === 'active');
  const hasShare = useShares(({ shares }) => shares.length > 0);

  async function ask() {
    if ((await unlock(t`Unlock Tassel`)) !== 'unprotected') return;
    showToast(t`The app lock is off, because this device no longer has a PIN or biometrics`);
  }
  const askUnprompted = useEffectEvent(ask);
  useEffect(() => {
    if (isPromptDue) void askUnprompted();
  }, [isPromptDue]);

  // The hidden screens must not be closed by Back, typed into or heard.
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
    setAnnouncementsMuted(true);
    return () => setAnnouncementsMuted(false);
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen scroll footer={<Button label={t`Unlock`} icon="fingerprint" onPress={() => void ask()} />}>
        <View style={styles.centre}>
          <Image source={icon} aria-hidden alt="" style={styles.icon} />
          <Text variant="heading" {...heading(1)} style={styles.text}>{t`Tassel is locked`}</Text>
          {hasShare && <Text tone="secondaryText" style={styles.text}>{t`What you shared is waiting.`}</Text>}
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  icon: { width: 96, height: 96, borderRadius: 22, marginBottom: 16 },
  text: { textAlign: 'center' },
});
