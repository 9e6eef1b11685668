export function FoldersScreen(): null {
  return null;
}
