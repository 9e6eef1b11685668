export function buildSandbox(): void;
export function bundleSandbox(entry: 'inWebView' | 'inWorker'): string;
