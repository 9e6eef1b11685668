import { create } from 'zustand';
import type { BookmarkId } from '@/core';

/** A link that was added and that no list has shown yet. */
export const useLastSaved = create<{ id: BookmarkId | null; accountId?: number }>(() => ({ id: null }));
