// npm runs this before it packs the preview, also when it installs from a git address, and after a contributor's install.
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { installPackages } from './install.mjs';
import { ROOT } from './project.mjs';

const MANIFEST = join(ROOT, 'package.json');
const SET_ASIDE = join(ROOT, '.cache/package.json');

const { npm_command: command, npm_config_local_prefix: folder = '', npm_config_global: global } = process.env;
const packing = command === 'pack' || command === 'publish';

if (process.argv[2] === 'restore') renameSync(SET_ASIDE, MANIFEST);
else if (packing || global === 'true' || resolve(folder) !== resolve(ROOT)) {
  installPackages();
  const { buildWebIfStale, bundlePreview } = await import('./build.mjs');
  await Promise.all([bundlePreview(), buildWebIfStale()]);
  if (packing) {
    // The packed preview is already built, and loads none of the app's packages.
    const { name, version, description, license, engines, bin, files } = JSON.parse(readFileSync(MANIFEST, 'utf8'));
    mkdirSync(dirname(SET_ASIDE), { recursive: true });
    renameSync(MANIFEST, SET_ASIDE);
    writeFileSync(MANIFEST, JSON.stringify({ name, version, description, license, engines, bin, files }, null, 2));
  }
}
