import { createHighlights } from '@/core/reading/highlights';
import { readPositions, writePosition } from '@/core/reading/positions';
import { nodeClock, nodeRandom } from '@/core/testing/nodePorts';
import type { Phone } from '@/core/testing/phone';
import { withReading } from '../readingSync';

export const quote = (text: string, at = 0.5) => ({ text, before: '', after: '', at });

/** A phone that also highlights, and syncs that. */
export function asReader(phone: Phone, { clock = nodeClock, random = nodeRandom, userId = 'demo' } = {}) {
  const { db, server, network } = phone;
  const highlights = createHighlights(db, clock, random);
  const all = async () => (await highlights.list({})).flatMap((article) => article.highlights);
  return {
    ...phone,
    ...withReading(phone.sync, { db, server, clock, network, random, userId }),
    highlights,
    all,
    /** Each highlight as "text" or "text: note", sorted. */
    lines: async () => (await all()).map(({ text, note }) => (note ? `${text}: ${note}` : text)).sort(),
    find: async (text: string) => (await all()).find((highlight) => highlight.text === text)!,
    mark: async (url: string, text: string, note = '') => highlights.add((await phone.at(url)).id, quote(text), note),
    async readTo(url: string, position: number) {
      const { id } = await phone.at(url);
      await db.write((tx) => writePosition(tx, id, position, clock.now()));
    },
    async positionOf(url: string) {
      const { id } = await phone.at(url);
      return (await db.read((reader) => readPositions(reader, [id]))).get(id);
    },
  };
}
