import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { installPackages, installSqlite } from './install.mjs';
import { ENVIRONMENT, readIfPresent, ROOT, stop } from './project.mjs';
import { summarise, tally } from './tally.mjs';

const OUTPUT = join(ROOT, '.cache/test');
const reportOf = (name) => join(OUTPUT, `${name}.json`);

/** Those that compile, simulate or replay, and those of the sync engine, which wait for servers. */
const SLOW_TESTS = '{native-tests,plugins,stand-in,scripts,src/core/sync,src/core/accounts,src/core/transfer}/**';

const vitest = (name, ...project) => [
  ...['node_modules/vitest/vitest.mjs', 'run', '--project', ...(project.length ? project : [name])],
  ...['--reporter=default', '--reporter=json', `--outputFile=${reportOf(name)}`],
];

/** Each is a script for Node, with its arguments. */
const STEPS = {
  lint: ['node_modules/eslint/bin/eslint.js', '--cache', '--cache-location', '.cache/eslint/', '.'],
  types: ['node_modules/typescript/bin/tsc'],
  core: vitest('core'),
  screens: ['node_modules/jest/bin/jest.js', '--json', `--outputFile=${reportOf('screens')}`],
  // These tests often wait, for the login's poll above all.
  browser: [...vitest('browser'), `--maxWorkers=${availableParallelism() + 1}`],
  bundles: ['scripts/bundles.mjs'],
};

const COMPLETE = Object.keys(STEPS);
STEPS.quick = vitest('quick', 'core', '--exclude', SLOW_TESTS);

async function runStep(name) {
  const startedAt = Date.now();
  console.log(`\n── ${name}`);
  const child = spawn(process.execPath, STEPS[name], {
    cwd: ROOT,
    env: ENVIRONMENT,
    stdio: ['ignore', 1, 1],
  });
  const [status] = await once(child, 'close');
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  return { name, seconds, ...tally(status === 0, JSON.parse(readIfPresent(reportOf(name)))) };
}

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) stop(`There is no step "${unknown}". The steps are ${Object.keys(STEPS).join(', ')}.`);

installPackages();
installSqlite();
rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

const results = [];
for (const name of asked.length ? asked : COMPLETE) results.push(await runStep(name));
console.log(`\n${summarise(results)}`);
process.exitCode = results.some(({ failed }) => failed) ? 1 : 0;
