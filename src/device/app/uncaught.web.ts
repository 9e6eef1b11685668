export function onUncaughtError(listener: (error: unknown) => void): void {
  addEventListener('error', ({ error }) => error && listener(error));
  addEventListener('unhandledrejection', ({ reason }) => listener(reason));
}
