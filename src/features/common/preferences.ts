import * as v from 'valibot';
import { create } from 'zustand';
import { FLAGS, SORTS, type Filter } from '@/core';
import { preferences as stored } from '@/device/storage/preferences';

const NAME = 'preferences';

export const filterSchema: v.GenericSchema<Filter> = v.object({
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

/** A value that is missing or unreadable falls back alone. */
const schema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  filter: v.fallback(filter, {}),
  sort: v.fallback(v.picklist(SORTS), 'modified'),
  lastFolderId: v.fallback(v.nullable(v.number()), null),
  openExternally: v.fallback(v.boolean(), false),
  readerTextSize: v.fallback(v.number(), 19),
});

export type Preferences = v.InferOutput<typeof schema>;

const DEFAULTS = v.parse(schema, {});
const storedText = v.pipe(v.string(), v.parseJson(), schema);

export const usePreferences = create<Preferences>(() => {
  const read = v.safeParse(storedText, stored.get(NAME));
  return read.success ? read.output : DEFAULTS;
});

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  stored.set(NAME, JSON.stringify(usePreferences.getState()));
}

export function resetPreferences(): void {
  stored.remove(NAME);
  usePreferences.setState(DEFAULTS);
}
