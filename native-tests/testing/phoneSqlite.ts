import { execFile, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

const PACKAGE = 'node_modules/expo-sqlite';
const VENDOR = join(PACKAGE, 'vendor/sqlcipher');
const SOURCES = [join(VENDOR, 'sqlite3.c'), 'native-tests/testing/sqlcipher.c'];
/** Node's headers, which include those of the OpenSSL that Node carries. */
const HEADERS = join(dirname(process.execPath), '../include/node');

export const canCompile = spawnSync('cc', ['--version']).status === 0 && existsSync(join(HEADERS, 'node_api.h'));

/** Compiles expo-sqlite's SQLCipher with the switches of its Android build, once for each version. */
export async function compilePhoneSqlite() {
  const switches = readFileSync(join(PACKAGE, 'android/build.gradle'), 'utf8').match(/(?<=[' ])-DSQL\w+(=\w+)?/g);
  const hash = createHash('sha256').update(switches.join() + process.version);
  for (const source of SOURCES) hash.update(readFileSync(source));
  const addon = resolve('.cache/sqlcipher', `${hash.digest('hex').slice(0, 16)}.node`);
  if (!existsSync(addon)) {
    mkdirSync(dirname(addon), { recursive: true });
    const linking = process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : ['-Wl,-Bsymbolic'];
    const options = ['-shared', '-fPIC', '-w', `-I${HEADERS}`, `-I${VENDOR}`, ...switches, ...linking];
    await promisify(execFile)('cc', [...options, ...SOURCES, '-o', `${addon}.part`]);
    renameSync(`${addon}.part`, addon);
  }
  return require(addon);
}

export function phoneStorage(sqlite, path) {
  return {
    exists: async () => existsSync(path),
    async open(key) {
      const db = sqlite.open(path);
      if (key) sqlite.exec(db, `PRAGMA key = "x'${key}'"; PRAGMA cipher_log_level = NONE`);
      return {
        exec: async (script) => sqlite.exec(db, script),
        all: async (sql, params = []) => sqlite.all(db, sql, params),
        async run(sql, params = []) {
          sqlite.all(db, sql, params);
          return sqlite.all(db, 'SELECT changes() AS changes', [])[0];
        },
        close: async () => sqlite.close(db),
      };
    },
    destroy: async () => ['', '-wal', '-shm'].forEach((suffix) => rmSync(path + suffix, { force: true })),
  };
}
