import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openInBrowser } from '@/device/otherApps/browser';
import { Banner, Button } from '@/ui';

export function UnrevokedNotice({ serverUrl }: { serverUrl: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Banner
      icon="key-alert-outline"
      text={t`Signed out, but the app password is still valid`}
      detail={t`Tassel's data is erased, but your server couldn't be told. In Nextcloud, open Settings, then Security, and revoke “Tassel” under Devices & sessions.`}
    >
      <Button
        mode="text"
        label={t`Open that page`}
        onPress={() => openInBrowser(`${serverUrl}/index.php/settings/user/security`)}
        style={styles.link}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginStart: -12, marginBottom: -8 } });
