import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { matchSystemTo } from '@/device/app/appearance';
import { onPresenceChange } from '@/device/app/appState';
import { deviceLanguages } from '@/device/app/locale';
import { SandboxViews } from '@/device/webView/SandboxViews';
import { activateLanguage } from '@/locales/activate';
import { BlockedScreen } from '@/features/blocked/BlockedScreen';
import { PreparingScreen } from '@/features/blocked/PreparingScreen';
import { RepairNotice } from '@/features/blocked/RepairNotice';
import { resumeSignIn } from '@/features/connect/signIn';
import { SignInSheets } from '@/features/connect/SignInSheets';
import { usePreferences } from '@/features/common/preferences';
import { log } from '@/features/log/log';
import { session, useSession } from '@/features/account/session';
import { WorkspaceProvider } from '@/features/account/workspace';
import { CrashGuard, OnCrash, OverlayHost, PAPER_THEMES, Screen, ThemeRoot } from '@/ui';
import { LockGate } from './lock/LockGate';
import { Navigation } from './Navigation';

activateLanguage(deviceLanguages());

const logCrash = (error: unknown): void => void log.failure('drawing', error);

export function App(): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  useEffect(() => matchSystemTo(theme, PAPER_THEMES[scheme].colors.background), [scheme, theme]);
  useEffect(() => {
    void session.start();
    void session.open().then(resumeSignIn);
    // Android keeps the app running when the system's language changes.
    return onPresenceChange(() => activateLanguage(deviceLanguages()));
  }, []);
  return (
    <I18nProvider i18n={i18n}>
      <ThemeRoot scheme={scheme}>
        <OnCrash value={logCrash}>
          <CrashGuard frame={(message) => <Screen scroll>{message}</Screen>}>
            <LockGate>
              <Content />
            </LockGate>
            <SandboxViews />
          </CrashGuard>
        </OnCrash>
      </ThemeRoot>
    </I18nProvider>
  );
}

function Content(): ReactNode {
  const state = useSession();
  if (state.kind === 'opening') return state.preparation && <PreparingScreen {...state.preparation} />;
  const workspace = state.kind === 'connected' ? state.workspace : null;
  // Another account starts from a fresh tree, with nothing left open from the last one.
  const key = workspace?.accountId ?? state.kind;
  return (
    <WorkspaceProvider key={key} workspace={workspace}>
      <OverlayHost>
        {state.kind === 'blocked' ? (
          <BlockedScreen reason={state.reason} />
        ) : (
          <Navigation connected={workspace !== null} />
        )}
        {workspace && <SignInSheets />}
        {workspace && <RepairNotice />}
      </OverlayHost>
    </WorkspaceProvider>
  );
}
