import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { serverName } from '@/features/account/accountName';
import { Banner, Button, Sheet } from '@/ui';
import { AccountChangeSheet } from './AccountChangeSheet';
import { Progress } from './Progress';
import { cancelSignIn, useSignIn } from './signIn';

/** Over an account's screens: a sign-in's question, and the steps of one whose Connect screen is gone. */
export function SignInSheets(): ReactNode {
  const { t } = useLingui();
  const { step, target, hasScreen } = useSignIn();
  // An account is shown a moment before the sign-in that made it has ended.
  const [ending] = useState(step.kind === 'checking' ? step : null);
  if (step.kind === 'choosing') return <AccountChangeSheet {...step} />;
  if (hasScreen || !target || step === ending) return null;
  const failure = step.kind === 'idle' && step.failure;
  if (step.kind === 'idle' && !failure) return null;
  return (
    <Sheet padded title={t`Signing in`} onDismiss={cancelSignIn}>
      {failure ? (
        <Banner tone="error" text={t(failure.title)} detail={t(failure.cause)} />
      ) : (
        <>
          <Progress step={step} server={serverName(target.serverUrl)} />
          <Button mode="outlined" label={t`Cancel`} onPress={cancelSignIn} />
        </>
      )}
    </Sheet>
  );
}
