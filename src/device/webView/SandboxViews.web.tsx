/** The browser's sandbox is a worker, which needs no place on the screen. */
export const SandboxViews = (): null => null;
