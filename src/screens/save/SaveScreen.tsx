export function SaveScreen(): null {
  return null;
}
