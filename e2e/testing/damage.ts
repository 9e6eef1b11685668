import type { Phone } from './phone';

/** Overwrites the start of a table's first page in the account's file, as a failing disk might, and opens the app again. */
export async function damageTable({ page }: Phone, table: string, file = 'tassel.db') {
  const offset = await page.evaluate(
    async ([file, table]) => {
      const ask = (id, sql) =>
        new Promise((resolve) => {
          sqlWorker.addEventListener('message', ({ data }) => data.id === id && resolve(data.result));
          sqlWorker.postMessage({ id, method: 'all', args: [file, sql] });
        });
      const sql = `SELECT (rootpage - 1) * page_size AS at FROM sqlite_schema, pragma_page_size WHERE name = '${table}'`;
      const [row] = await ask(-1, sql);
      // A newer copy of the page in the write-ahead log would hide the damage.
      while ((await ask(-2, 'PRAGMA wal_checkpoint(TRUNCATE)'))?.[0].busy !== 0);
      sqlWorker.terminate();
      return table === 'sqlite_schema' ? 0 : row.at;
    },
    [file, table],
  );
  // A page without the app, whose worker holds the files.
  await page.goto('/pages/site.css');
  await page.evaluate(
    ([file, offset]) =>
      navigator.locks.request('/tassel.db', async () => {
        // SQLite's pool names its files at random, and puts the real name in a header before the content.
        const HEADER = 4096;
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('.tassel');
        for await (const handle of (await pool.getDirectoryHandle('.opaque')).values()) {
          if (!(await (await handle.getFile()).slice(0, 100).text()).startsWith(`/${file}\0`)) continue;
          let stream;
          // The ended worker lets go of it a moment later.
          while (!(stream = await handle.createWritable({ keepExistingData: true }).catch(() => null)));
          await stream.write({ type: 'write', position: HEADER + offset, data: new Uint8Array(64).fill(7) });
          await stream.close();
        }
      }),
    [file, offset],
  );
  await page.goto('/');
}
