export function PendingScreen(): null {
  return null;
}
