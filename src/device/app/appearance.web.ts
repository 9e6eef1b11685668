export function matchSystemTo(theme: 'system' | 'light' | 'dark', background: string): void {
  Object.assign(document.body.style, { colorScheme: theme === 'system' ? 'light dark' : theme, background });
}
