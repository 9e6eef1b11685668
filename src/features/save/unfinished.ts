import type { Account, Draft, SharedLink } from '@/core';
import { preferences } from '@/device/storage/preferences';
import type { SharedText } from '@/device/types';
import type { Opening } from './opening';

const STORED_AS = 'unfinishedForms';

/** A form with changes that are neither saved nor discarded. It outlives the process. */
export interface UnfinishedForm {
  id: string;
  owner: string;
  opening: Opening;
  entered: Draft;
  shared?: SharedText;
  alsoSave: readonly SharedLink[];
}

export const ownerOf = ({ serverUrl, userId }: Account): string => `${userId} ${serverUrl}`;

const stored = (): UnfinishedForm[] => JSON.parse(preferences.get(STORED_AS) ?? '[]') as UnfinishedForm[];

/** Oldest first. */
export const unfinishedForms = (account: Account): UnfinishedForm[] =>
  stored().filter(({ owner }) => owner === ownerOf(account));

export function keepForm(form: UnfinishedForm): void {
  preferences.set(STORED_AS, JSON.stringify([...stored().filter(({ id }) => id !== form.id), form]));
}

export function forgetForm(id: string): void {
  const forms = stored();
  const others = forms.filter((form) => form.id !== id);
  if (others.length < forms.length) preferences.set(STORED_AS, JSON.stringify(others));
}
