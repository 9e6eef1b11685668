export function ListScreen(): null {
  return null;
}
