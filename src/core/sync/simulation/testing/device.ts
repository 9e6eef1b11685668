import { HttpFailure } from '@/core/ports';
import { openDatabase } from '@/core/db/openDatabase';
import { nodeStorage, TEST_KEY } from '@/core/testing/nodeStorage';
import { openPhone, type Phone } from '@/core/testing/phone';
import { virtualClock } from '@/core/testing/virtualClock';

export class Injected extends Error {}

// Preparing statements anew would take a quarter of each seed's time.
const emptied = [];

/** A phone whose disk can fill up, and whose app can die before any statement or request. */
export class Device {
  readonly clock = virtualClock();
  app: Phone;
  /** Counts down with each SQL statement. */
  statementsToLive = Infinity;
  /** Writes fail while this is at or below zero. */
  writesLeft = Infinity;
  private sqlite;

  constructor(
    readonly name: string,
    private readonly nextcloud,
    private readonly send: (device: Device, request) => Promise<unknown>,
  ) {}

  get dead(): boolean {
    return this.statementsToLive <= 0;
  }

  private life = {};

  async launch(): Promise<void> {
    const life = (this.life = {});
    const alive = () => this.life === life && !this.dead;
    this.sqlite ??= emptied.pop() ?? (await nodeStorage().open(TEST_KEY));
    await this.sqlite.exec('ROLLBACK').catch(() => {});
    this.statementsToLive = this.writesLeft = Infinity;

    const guarded = (method: string) => async (sql: string, params) => {
      if (this.life === life) this.statementsToLive--;
      if (!alive()) throw new Injected('The app has died');
      if (/^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(sql) && --this.writesLeft < 0)
        throw new Injected('The disk is full');
      return this.sqlite[method](sql, params);
    };
    const connection = { all: guarded('all'), run: guarded('run'), exec: guarded('exec'), close: async () => {} };
    const http = {
      send: (request) => (alive() ? this.send(this, request) : Promise.reject(new HttpFailure('aborted'))),
    };
    const db = await openDatabase({ open: async () => connection }, TEST_KEY);
    this.app = await openPhone(this.nextcloud, { db, http, clock: this.clock });
  }

  async dispose(): Promise<void> {
    this.life = {};
    await this.sqlite.exec('ROLLBACK').catch(() => {});
    const tables = await this.sqlite.all(`SELECT name, type FROM pragma_table_list WHERE type IN ('table', 'virtual')`);
    for (const { name, type } of tables.filter(({ name }) => !/schema$|_trigrams$/.test(name))) {
      await this.sqlite.run(
        type === 'table' ? `DELETE FROM ${name}` : `INSERT INTO ${name} (${name}) VALUES ('delete-all')`,
      );
    }
    emptied.push(this.sqlite);
  }
}
