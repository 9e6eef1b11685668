export function ConnectScreen(): null {
  return null;
}
