import type { ErrorUtils as Handlers } from 'react-native';

declare const ErrorUtils: Handlers;

/** The listener runs first, since the system's own handler may end the app. */
export function onUncaughtError(listener: (error: unknown) => void): void {
  const systemHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    systemHandler(error, isFatal);
  });
}
