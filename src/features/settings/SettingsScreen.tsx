import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { AccountOptions } from '@/features/account/AccountOptions';
import { useOverview } from '@/features/account/session';
import { UnrevokedNotices } from '@/features/account/UnrevokedNotices';
import { setPreferences, usePreferences, type Preferences } from '@/features/common/preferences';
import type { ScreenProps } from '@/features/common/routes';
import { ListRow, Screen, type IconName } from '@/ui';
import { AccountCard } from './AccountCard';
import { Group } from './Group';
import { LockRow } from './LockRow';
import { LogRow } from './LogRow';
import { OfflineRules } from './OfflineRules';
import { OfflineStorageSettings } from './OfflineStorageSettings';
import { ReadLaterSettings } from './ReadLaterSettings';
import { SignOutRow } from './SignOutRow';

const LIBRARY_SCREENS = [
  ['Import', 'file-import-outline', msg`Import`],
  ['Export', 'file-export-outline', msg`Export`],
] as const;

const THEMES: [Preferences['theme'], IconName, MessageDescriptor][] = [
  ['system', 'theme-light-dark', msg`System`],
  ['light', 'white-balance-sunny', msg`Light`],
  ['dark', 'weather-night', msg`Dark`],
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useLingui();
  const { theme, openExternally } = usePreferences();
  const hasSeveral = useOverview(({ accounts }) => accounts.length > 1);
  const reconnect = (): void => navigation.navigate('Connect');
  return (
    <Screen scroll title={t`Settings`} onBack={navigation.goBack}>
      <UnrevokedNotices />
      <AccountCard onPending={() => navigation.navigate('Pending')} onReconnect={reconnect} />
      <Group title={t`Accounts`}>
        {hasSeveral && <AccountOptions />}
        <ListRow
          kind="link"
          icon="account-plus-outline"
          title={t`Add account`}
          onPress={() => navigation.navigate('Connect', { adding: true })}
        />
      </Group>
      <Group title={t`Library`}>
        {LIBRARY_SCREENS.map(([route, icon, title]) => (
          <ListRow key={route} kind="link" icon={icon} title={t(title)} onPress={() => navigation.navigate(route)} />
        ))}
      </Group>
      <Group choice title={t`Theme`}>
        {THEMES.map(([choice, icon, title]) => (
          <ListRow
            key={choice}
            kind="radio"
            icon={icon}
            title={t(title)}
            checked={theme === choice}
            onPress={() => setPreferences({ theme: choice })}
          />
        ))}
      </Group>
      <Group title={t`On this phone`}>
        <LockRow />
        <ListRow
          kind="switch"
          icon="open-in-new"
          title={t`Open links in the browser`}
          detail={t`Instead of Tassel's Reader`}
          checked={openExternally}
          onPress={() => setPreferences({ openExternally: !openExternally })}
        />
      </Group>
      <ReadLaterSettings />
      <OfflineStorageSettings />
      <OfflineRules />
      <Group title={t`About`}>
        <ListRow
          kind="link"
          icon="code-tags"
          title={t`Open-source licences`}
          detail={t`Tassel is open source under the MIT licence. It has no analytics, no ads and no third-party servers.`}
          onPress={() => navigation.navigate('Licences')}
        />
        <LogRow />
      </Group>
      <Group title={t`This account`}>
        <ListRow
          kind="link"
          icon="key-outline"
          title={t`Sign in again`}
          detail={t`For a new app password or other proxy headers`}
          onPress={reconnect}
        />
        <SignOutRow />
      </Group>
    </Screen>
  );
}
