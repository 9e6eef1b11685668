// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { NOTICES } from './dependencies.mjs';
import { attempt, readJson, ROOT, stop } from './project.mjs';

const OUTPUT = join(ROOT, '.cache/bundles');
const PLATFORMS = ['android', 'ios'];
// On Linux, Hermes's compiler is shipped only for x86-64.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

function bundledPackages(platform) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  const { sources } = readJson(join(folder, map));
  return sources.flatMap((source) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []);
}

const flags = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps', ...BYTECODE];
if (!attempt(process.execPath, ['node_modules/expo/bin/cli', 'export', ...flags, '--output-dir', OUTPUT])) {
  stop('The phone bundles could not be exported.');
}

const named = new Set(readJson(NOTICES).packages.map(({ name }) => name));
const unnamed = [...new Set(PLATFORMS.flatMap(bundledPackages))].filter((name) => !named.has(name));
if (unnamed.length) stop(`In the app but not in its notices: ${unnamed.join(', ')}. See scripts/dependencies.mjs.`);
