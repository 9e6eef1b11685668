import { expect, test } from 'vitest';
import type { SqlValue } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { openTestDatabase } from '@/core/testing/nodeStorage';
import { nextRetryAfter, opsAfter } from '@/core/outbox';
import { findBlockers } from './waiting';

test('picking the next op searches indexes and never walks the outbox', async () => {
  const db = await openTestDatabase();
  const op = {
    kind: 'createBookmark',
    content: { url: 'https://example.org/', title: '', description: '', tags: [], folderIds: [7] },
    typed: [],
  };
  await db.write((tx) =>
    tx.run(`INSERT INTO outbox (kind, target, op, created, bulk) VALUES (?, 1, ?, 0, 0)`, [
      op.kind,
      JSON.stringify(op),
    ]),
  );
  const steps: string[] = [];
  const explaining: Database = {
    ...db,
    read: (job) =>
      db.read((reader) =>
        job({
          async all<Row>(sql: string, params?: readonly SqlValue[]) {
            const plan = await reader.all<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);
            steps.push(...plan.map(({ detail }) => detail).filter((detail) => /\boutbox\b|ORDER BY/.test(detail)));
            return reader.all<Row>(sql, params);
          },
        }),
      ),
  };

  await findBlockers(explaining, await explaining.read((reader) => opsAfter(reader, 'single', 0, 50)));
  await explaining.read((reader) => nextRetryAfter(reader, 0));
  expect(steps.map((step) => step.replace(/^SEARCH outbox USING (COVERING )?INDEX /, ''))).toEqual([
    'outbox_by_turn (parked=? AND bulk=? AND rowid>?)',
    'outbox_by_target (target=?)',
    'outbox_by_url (<expr>=?)',
    'outbox_by_kind (kind=?)',
    'outbox_by_retry (retry_at>?)',
  ]);
  await db.close();
});
