import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { openInBrowser } from '@/device/otherApps/browser';
import { Banner } from '@/ui';
import { serverName } from './accountName';
import { session, useOverview } from './session';

/** Each stays, also over a restart, until it is dismissed. */
export function UnrevokedNotices(): ReactNode {
  const { t } = useLingui();
  return useOverview(({ unrevoked }) => unrevoked).map((serverUrl) => {
    const server = serverName(serverUrl);
    return (
      <Banner
        key={serverUrl}
        icon="key-alert-outline"
        text={t`Signed out, but the app password may still be valid`}
        detail={t`The account is erased from this phone, but ${server} didn't confirm that the password is revoked. In Nextcloud, open Settings, then Security, and revoke “Tassel” under Devices & sessions.`}
        actions={[
          { label: t`Open that page`, onPress: () => openInBrowser(`${serverUrl}/index.php/settings/user/security`) },
          { label: t`Dismiss`, onPress: () => session.dismissUnrevoked(serverUrl) },
        ]}
      />
    );
  });
}
