import type { Transaction } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import type { Random } from '@/core/ports';

export const storedPhoneId = storedValue('reading.phoneId', '');

/** Names this phone's notes and files. It is random, and each account has its own. */
export async function phoneIdOf(tx: Transaction, random: Random): Promise<string> {
  const id = (await storedPhoneId.get(tx)) || random.hex(6);
  await storedPhoneId.set(tx, id);
  return id;
}
