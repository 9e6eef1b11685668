// npm runs this whenever it installs or packs this folder. A contributor's own install needs no build.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { installPackages } from './install.mjs';
import { readJson, ROOT } from './project.mjs';

const MANIFEST = join(ROOT, 'package.json');
const SET_ASIDE = join(ROOT, '.cache/package.json');

const { npm_command: command, npm_config_local_prefix: folder = '', npm_config_global: global } = process.env;
// For a git address, npm packs a clone that it has made in its cache.
const packing = command === 'pack' || command === 'publish' || ROOT.includes('_cacache');
const linking = global === 'true' || resolve(folder) !== resolve(ROOT);

/**
 * The packed preview is already built, and loads none of the app's packages. They cannot be `devDependencies`, from
 * where `expo prebuild` copies the largest back. Of a git address npm has read the list before this runs, and only
 * `bundleDependencies` keeps it from fetching them.
 */
function leaveOutDependencies() {
  const { name, version, description, license, engines, bin, files } = readJson(MANIFEST);
  mkdirSync(dirname(SET_ASIDE), { recursive: true });
  renameSync(MANIFEST, SET_ASIDE);
  writeFileSync(MANIFEST, JSON.stringify({ name, version, description, license, engines, bin, files }, null, 2));
}

if (process.argv[2] === 'restore') renameSync(SET_ASIDE, MANIFEST);
else if (packing || linking) {
  installPackages();
  const { buildWebIfStale, bundlePreview } = await import('./build.mjs');
  await Promise.all([bundlePreview(), buildWebIfStale()]);
  if (packing) leaveOutDependencies();
}
