import * as v from 'valibot';
import { create } from 'zustand';
import { FIRST_ACCOUNT, FLAGS, SORTS, type AccountId, type Filter } from '@/core';
import { preferences as stored } from '@/device/storage/preferences';
import { storeJson } from './storeJson';

const NAME = 'preferences';

const filterSchema: v.GenericSchema<Filter> = v.object({
  folderId: v.optional(v.number()),
  withoutSubfolders: v.optional(v.boolean()),
  tags: v.optional(v.array(v.string())),
  site: v.optional(v.string()),
  flags: v.optional(v.array(v.picklist(FLAGS))),
});

/** The first release stored one tag or one folder. */
const filter = v.union([
  v.pipe(
    v.object({ type: v.literal('tag'), name: v.string() }),
    v.transform(({ name }): Filter => ({ tags: [name] })),
  ),
  v.pipe(
    v.object({ type: v.literal('folder'), id: v.number() }),
    v.transform(({ id }): Filter => ({ folderId: id })),
  ),
  filterSchema,
]);

/** Whatever names something in a library goes here, so that it never shows in another account. */
const ofAnAccount = v.object({
  filter: v.fallback(filter, {}),
  lastFolderId: v.fallback(v.nullable(v.number()), null),
  saveToReadLater: v.fallback(v.boolean(), false),
});

/** A value that is missing or unreadable falls back alone. */
const schema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  sort: v.fallback(v.picklist(SORTS), 'modified'),
  bestMatch: v.fallback(v.boolean(), false),
  compactCards: v.fallback(v.boolean(), false),
  openExternally: v.fallback(v.boolean(), false),
  readerTextSize: v.fallback(v.number(), 19),
  readerTypeface: v.fallback(v.picklist(['serif', 'sans', 'mono']), 'serif'),
  readerSpacing: v.fallback(v.picklist(['tight', 'normal', 'loose']), 'normal'),
  readerSepia: v.fallback(v.boolean(), false),
  queueSort: v.fallback(v.picklist(['added', 'oldest', 'shortest']), 'added'),
  /** Those of the account on show. */
  ...ofAnAccount.entries,
  accountId: v.fallback(v.number(), FIRST_ACCOUNT),
  otherAccounts: v.fallback(v.record(v.string(), ofAnAccount), {}),
});

export type Preferences = v.InferOutput<typeof schema>;
type AccountPreferences = v.InferOutput<typeof ofAnAccount>;

const ACCOUNT_DEFAULTS = v.parse(ofAnAccount, {});
const DEFAULTS = v.parse(schema, {});
const storedText = v.pipe(v.string(), v.parseJson(), schema);

export const usePreferences = create<Preferences>(() => {
  const read = v.safeParse(storedText, stored.get(NAME));
  return read.success ? read.output : DEFAULTS;
});

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  storeJson(NAME, usePreferences.getState());
}

export function preferencesOf(id: AccountId): AccountPreferences {
  const all = usePreferences.getState();
  return id === all.accountId ? v.parse(ofAnAccount, all) : (all.otherAccounts[id] ?? ACCOUNT_DEFAULTS);
}

export function setPreferencesOf(id: AccountId, change: Partial<AccountPreferences>): void {
  const { accountId, otherAccounts } = usePreferences.getState();
  setPreferences(
    id === accountId ? change : { otherAccounts: { ...otherAccounts, [id]: { ...preferencesOf(id), ...change } } },
  );
}

export function showPreferencesOf(id: AccountId): void {
  const { accountId, otherAccounts } = usePreferences.getState();
  if (id === accountId) return;
  const { [id]: shown = ACCOUNT_DEFAULTS, ...others } = otherAccounts;
  setPreferences({ ...shown, accountId: id, otherAccounts: { ...others, [accountId]: preferencesOf(accountId) } });
}

export const forgetPreferencesOf = (id: AccountId): void => setPreferencesOf(id, ACCOUNT_DEFAULTS);

export function resetPreferences(): void {
  stored.remove(NAME);
  usePreferences.setState(DEFAULTS);
}
