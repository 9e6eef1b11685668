export function DuplicatesScreen(): null {
  return null;
}
