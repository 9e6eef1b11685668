import { useLingui } from '@lingui/react/macro';
import { createContext, use, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface CrashGuardProps {
  /** Another way out, for a fault that trying again does not cure. */
  onClose?(): void;
  /** Gives the message its surroundings. */
  frame?(message: ReactNode): ReactNode;
  children: ReactNode;
}

/** Told of each error that a guard catches. */
export const OnCrash = createContext<((error: unknown) => void) | undefined>(undefined);

/** React removes the whole app when drawing throws. This keeps the loss to its children, and offers them again. */
export function CrashGuard({ onClose, frame = (message) => message, children }: CrashGuardProps): ReactNode {
  return (
    <ErrorBoundary
      onError={use(OnCrash)}
      fallbackRender={({ resetErrorBoundary }) => frame(<Crashed onRetry={resetErrorBoundary} onClose={onClose} />)}
    >
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ onRetry, onClose }: { onRetry(): void; onClose?(): void }): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t`Tassel couldn't show this`}
      message={t`Everything that you have saved is safe.`}
      action={{ label: t`Try again`, onPress: onRetry }}
    >
      {onClose && <Button mode="text" label={t`Close`} onPress={onClose} />}
    </EmptyState>
  );
}
