// Runs before anything is installed, so it imports only what Node brings.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { attempt, readJson, ROOT, stop } from './project.mjs';

const SQLITE = 'better-sqlite3-multiple-ciphers';

function hasLockedPackages() {
  const { packages } = readJson(join(ROOT, 'package-lock.json'));
  const installed = readJson(join(ROOT, 'node_modules/.package-lock.json'))?.packages ?? {};
  const needed = Object.entries(packages).filter(([path, { optional }]) => path && !optional);
  return needed.every(([path, { version }]) => installed[path]?.version === version && existsSync(join(ROOT, path)));
}

/** Without install scripts, so that the preview needs no compiler. */
export function installPackages() {
  if (hasLockedPackages()) return;
  console.error('Installing packages…');
  // An outer `npm install --global` or `npm pack --dry-run` hands its flags down.
  const here = ['--global=false', '--dry-run=false'];
  const quietly = ['--no-audit', '--no-fund', '--loglevel=error'];
  if (!attempt('npm', ['ci', '--include=dev', '--ignore-scripts', ...here, ...quietly]))
    stop('Could not install the packages.');
}

export function installSqlite() {
  if (attempt(process.execPath, ['-e', `require('${SQLITE}')(':memory:')`], { stdio: 'ignore' })) return;
  console.error('Preparing SQLite for the tests. If it has to be compiled, this takes a few minutes…');
  if (!attempt('npm', ['rebuild', SQLITE]))
    stop(`Could not build ${SQLITE}. It needs python3, make and a C++ compiler.`);
}
