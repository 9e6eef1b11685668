import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { openInBrowser } from '../../device/browser';
import { serverName } from '../../parts/accountName';
import { Banner } from '../../ui';

export function UnrevokedNotice({ serverUrl }: { serverUrl: string }): ReactNode {
  const { t } = useLingui();
  const server = serverName(serverUrl);
  return (
    <Banner
      icon="key-alert-outline"
      text={t`Signed out, but the app password is still valid`}
      detail={t`Everything is erased from this phone, but ${server} couldn't be told. On its website, open Settings, then Security, and revoke “Tassel” under Devices & sessions.`}
      actions={[
        {
          label: t`Open that page`,
          onPress: () => void openInBrowser(`${serverUrl}/index.php/settings/user/security`),
        },
      ]}
    />
  );
}
