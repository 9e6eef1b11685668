import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Spinner, Text, useAnnouncement } from '@/ui';
import type { SignInStep } from './signIn';

export function Progress({ step, server }: { step: SignInStep; server: string }): ReactNode {
  const { t } = useLingui();
  const title =
    step.kind === 'waiting'
      ? t`Waiting for approval`
      : step.kind === 'reaching'
        ? t`Contacting the server`
        : t`Looking for your bookmarks`;
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <Spinner label={title} size="small" />
      </View>
      <View role="status" style={styles.words}>
        <Text variant="title" style={styles.centred}>
          {title}
        </Text>
        <Text variant="detail" style={styles.centred}>
          {step.kind === 'waiting' ? t`Sign in to ${server} in the browser and grant access, then come back.` : server}
        </Text>
      </View>
      {step.kind === 'waiting' && (
        <Button mode="tonal" icon="open-in-new" label={t`Open the page again`} onPress={step.reopen} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 14, padding: 24 },
  words: { alignSelf: 'stretch', gap: 4 },
  centred: { textAlign: 'center' },
});
