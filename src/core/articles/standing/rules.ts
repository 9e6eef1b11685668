import { tagKey } from '@/core/bookmark/tags';
import type { Transaction } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import type { OfflineRule } from '../api';
import { readLaterSettings } from '../settings';

export const storedRules = storedValue<OfflineRule[]>('offlineRules', []);

export const ruleKey = (rule: OfflineRule): string => ('tag' in rule ? `#${tagKey(rule.tag)}` : `${rule.folderId}`);

export const unique = (rules: OfflineRule[]): OfflineRule[] => [
  ...new Map(rules.map((rule) => [ruleKey(rule), rule])).values(),
];

const isAmong = (rules: OfflineRule[], rule: OfflineRule): boolean => rules.map(ruleKey).includes(ruleKey(rule));

/** In the rules and as Read later's. Resolves to the way back, which leaves whatever the user has chosen since. */
export async function renameTag(
  tx: Transaction,
  from: string,
  to: string,
): Promise<(later: Transaction) => Promise<void>> {
  const renamed = (tag: string): string => (tagKey(tag) === tagKey(from) ? to : tag);
  const renamedRule = (rule: OfflineRule): OfflineRule => ('tag' in rule ? { tag: renamed(rule.tag) } : rule);
  const queue = await readLaterSettings.get(tx);
  const before = await storedRules.get(tx);
  const after = unique(before.map(renamedRule));
  await readLaterSettings.set(tx, { ...queue, tag: renamed(queue.tag) });
  await storedRules.set(tx, after);

  return async (later) => {
    const queueNow = await readLaterSettings.get(later);
    if (queueNow.tag === renamed(queue.tag)) await readLaterSettings.set(later, { ...queueNow, tag: queue.tag });
    const now = await storedRules.get(later);
    const remaining = before.filter((rule) => isAmong(now, renamedRule(rule)));
    const added = now.filter((rule) => !isAmong(after, rule));
    await storedRules.set(later, unique([...remaining, ...added]));
  };
}
