import * as v from 'valibot';
import { create } from 'zustand';
import { preferences as stored } from '@/device/storage/preferences';

const NAME = 'preferences';

const filter = v.variant('type', [
  v.object({ type: v.literal('none') }),
  v.object({ type: v.literal('tag'), name: v.string() }),
  v.object({ type: v.literal('folder'), id: v.number() }),
]);

/** A value that is missing or unreadable falls back alone. */
const schema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  filter: v.fallback(filter, { type: 'none' }),
  sort: v.fallback(v.picklist(['modified', 'added', 'title', 'site']), 'modified'),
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
