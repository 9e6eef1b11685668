import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ENVIRONMENT, readIfPresent, ROOT } from './project.mjs';

const SOURCES = [
  ...['src', 'assets', 'public', 'index.ts', 'app.config.ts', 'babel.config.js', 'metro.config.js'],
  ...['lingui.config.js', 'tsconfig.json', 'package-lock.json', 'scripts/build.mjs', 'scripts/buildSandbox.cjs'],
];
const NOT_IN_THE_BUILD = /\.test\.|[\\/]testing[\\/]|^public[\\/]sql|(?:sandbox|article)Script.*\.json$/;
const WEB = join(ROOT, 'dist/web');

function filesUnder(path) {
  if (!existsSync(join(ROOT, path))) return [];
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path)).flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint() {
  const hash = createHash('sha256');
  const files = SOURCES.flatMap(filesUnder).filter((path) => !NOT_IN_THE_BUILD.test(path));
  for (const path of files.sort()) hash.update(path).update(readFileSync(join(ROOT, path)));
  return hash.digest('hex');
}

const BUILD_ENVIRONMENT = {
  ...ENVIRONMENT,
  // A test runner sets another value.
  NODE_ENV: 'production',
  // One bundle, as on a phone: a separate chunk could not be loaded offline.
  EXPO_NO_BUNDLE_SPLITTING: '1',
};

const expo = (...args) =>
  promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', ...args], { cwd: ROOT, env: BUILD_ENVIRONMENT });

/** Metro cannot bundle SQLite's WebAssembly build, so the browser's database worker is built apart, into public/. */
const bundleSqlWorker = () =>
  build({
    absWorkingDir: ROOT,
    entryPoints: {
      worker: './src/device/storage/browserSql/worker.ts',
      sqlite3: '@sqlite.org/sqlite-wasm/sqlite3.wasm',
    },
    loader: { '.wasm': 'copy' },
    outdir: 'public/sql',
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'warning',
  });

/** Makes the production web build in dist/web, unless the one there is of the same sources. */
export async function buildWebIfStale() {
  const current = fingerprint();
  if (readIfPresent(join(WEB, 'fingerprint')) === current) return;
  console.error('Building the app…');
  // Built aside and then swapped in, so that a preview that is running never serves half a build.
  const fresh = join(ROOT, `.cache/web-${process.pid}`);
  try {
    await bundleSqlWorker();
    await expo('export', '--platform', 'web', '--output-dir', fresh);
    writeFileSync(join(fresh, 'fingerprint'), current);
    rmSync(WEB, { recursive: true, force: true });
    mkdirSync(join(ROOT, 'dist'), { recursive: true });
    renameSync(fresh, WEB);
  } finally {
    rmSync(fresh, { recursive: true, force: true });
  }
}

/** Bundles the preview and the stand-in into one file that plain Node runs. */
export async function bundlePreview() {
  const files = { absWorkingDir: ROOT, entryPoints: ['preview/main.ts'], outfile: 'dist/preview.mjs' };
  await build({ ...files, bundle: true, platform: 'node', format: 'esm', target: 'node20' });
}
