import type { AccountId, Draft, SharedLink } from '@/core';
import { preferences } from '@/device/storage/preferences';
import type { SharedText } from '@/device/types';
import { storeJson } from '@/features/common/storeJson';
import type { Opening } from './opening';

const STORED_AS = 'unfinishedForms';

export interface Entered {
  entered: Draft;
  alsoSave: readonly SharedLink[];
}

/** A form with changes that are neither saved nor discarded. It outlives the process. */
export interface UnfinishedForm extends Entered {
  id: string;
  accountId: AccountId;
  opening: Opening;
  shared?: SharedText;
}

const stored = (): UnfinishedForm[] => JSON.parse(preferences.get(STORED_AS) ?? '[]') as UnfinishedForm[];

/** Those to open over this account, oldest first. A share is saved into any account from there. */
export const unfinishedForms = (shownId: AccountId): UnfinishedForm[] =>
  stored().filter(({ accountId, shared }) => accountId === shownId || shared);

export function keepForm(form: UnfinishedForm): void {
  storeJson(STORED_AS, [...stored().filter(({ id }) => id !== form.id), form]);
}

export const forgetForm = (id: string): void => forget((form) => form.id === id);

export const forgetFormsOf = (id: AccountId): void => forget(({ accountId }) => accountId === id);

function forget(isDone: (form: UnfinishedForm) => boolean): void {
  const forms = stored();
  const others = forms.filter((form) => !isDone(form));
  if (others.length < forms.length) storeJson(STORED_AS, others);
}
