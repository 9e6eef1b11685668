import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const BINARIES = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform} ${process.arch}`];

export const canRunHermes = binary !== undefined;

/** Bundles a module as for a phone, and gives what its `run` resolves to on Hermes, or the error's message. */
export async function runOnHermes(path) {
  const { outputFiles } = await build({
    stdin: {
      resolveDir: process.cwd(),
      contents: `
        require('./native-tests/testing/newerHermes');
        require(${JSON.stringify(resolve(path))}).run()
          .catch((error) => error.stack)
          .then((result) => print(JSON.stringify(result)));`,
    },
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
  });
  const { code } = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    configFile: false,
    compact: true,
    sourceType: 'script',
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
  });
  const folder = mkdtempSync(join(tmpdir(), 'tassel-hermes-'));
  try {
    writeFileSync(join(folder, 'bundle.js'), code);
    const hermes = join('node_modules/hermes-engine-cli', binary);
    return JSON.parse((await promisify(execFile)(hermes, ['-w', join(folder, 'bundle.js')])).stdout);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
