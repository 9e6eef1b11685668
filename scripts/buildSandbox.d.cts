export function buildSandbox(): void;
export function bundleSandbox(entry: string): string;
