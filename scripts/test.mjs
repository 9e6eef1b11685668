import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { installPackages, installSqlite } from './install.mjs';
import { attempt, readJson, ROOT, stop } from './project.mjs';
import { summarise, tally } from './tally.mjs';

const OUTPUT = join(ROOT, '.cache/test');
const reportOf = (name) => join(OUTPUT, `${name}.json`);

const QUICK = '--quick';
/** What that leaves out: the tests that compile, simulate or replay, and those that wait for servers. */
const SLOW_TESTS = '{native-tests,plugins,stand-in,scripts,src/core/sync,src/core/accounts,src/core/transfer}/**';

const vitest = (name, ...args) => [
  ...['node_modules/vitest/vitest.mjs', 'run', ...args],
  ...['--reporter=default', '--reporter=json', `--outputFile=${reportOf(name)}`],
];

/** Each is a script for Node, with its arguments. */
const STEPS = {
  lint: ['node_modules/eslint/bin/eslint.js', '--cache', '--cache-location', '.cache/eslint/', '.'],
  types: ['node_modules/typescript/bin/tsc'],
  core: vitest('core', '--project=core', ...(process.argv.includes(QUICK) ? ['--exclude', SLOW_TESTS] : [])),
  screens: ['node_modules/jest/bin/jest.js', '--json', `--outputFile=${reportOf('screens')}`],
  // These tests often wait for the app's timers.
  browser: vitest('browser', '--project=browser', `--maxWorkers=${availableParallelism() + 1}`),
  bundles: ['scripts/bundles.mjs'],
};

function runStep(name) {
  const startedAt = Date.now();
  console.log(`\n── ${name}`);
  const succeeded = attempt(process.execPath, STEPS[name], { stdio: ['ignore', 1, 1] });
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  return { name, seconds, ...tally(succeeded, readJson(reportOf(name))) };
}

const asked = process.argv.slice(2).filter((word) => word !== QUICK);
const unknown = asked.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) stop(`There is no step "${unknown}". The steps are ${Object.keys(STEPS).join(', ')}.`);

installPackages();
installSqlite();
rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

const results = (asked.length > 0 ? asked : Object.keys(STEPS)).map(runStep);
console.log(`\n${summarise(results)}`);
process.exitCode = results.some(({ failed }) => failed) ? 1 : 0;
