import type { ReactNode } from 'react';
import type { Read } from './useLibraryQuery';
import { Spinner } from '@/ui';
import { ReadFailed } from './ReadFailed';

interface LoadedProps<T> {
  read: Read<T>;
  /** Names the spinner. */
  label: string;
  children(data: T): ReactNode;
}

/** What was read. Until then a spinner, and after a failure a way to try again. */
export function Loaded<T>({ read, label, children }: LoadedProps<T>): ReactNode {
  if (read.isError) return <ReadFailed />;
  return read.data === undefined ? <Spinner label={label} /> : children(read.data);
}
