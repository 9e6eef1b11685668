// npm run simulate:planted [-- MAX_SEEDS WORDS]    Runs seeds against each planted bug, or those that WORDS match.
import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { PLANTED_BUGS } from './plantedBugs';

const [maxSeeds = 3000, words = ''] = process.argv.slice(2);

/** The simulation with one bug in it. The sources stay as they are. */
async function plant([file, sound, broken]: string[]): Promise<(seed: number) => Promise<string | null>> {
  const path = resolve('src/core', file);
  const source = readFileSync(path, 'utf8');
  if (!source.includes(sound)) throw new Error(`${file} no longer has: ${sound}`);
  const planted = { contents: source.replace(sound, broken), loader: 'ts' } as const;
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'world.ts')],
    bundle: true,
    write: false,
    platform: 'node',
    external: ['better-sqlite3-multiple-ciphers'],
    logLevel: 'error',
    plugins: [
      {
        name: 'plant',
        setup: ({ onLoad }) => onLoad({ filter: /\.ts$/ }, (at) => (at.path === path ? planted : null)),
      },
    ],
  });
  const module = { exports: {} };
  new Function('module', 'require', outputFiles[0].text)(module, createRequire(__filename));
  return module.exports.simulate;
}

async function main(): Promise<void> {
  for (const [name, bug] of Object.entries(PLANTED_BUGS).filter(([name]) => name.match(words))) {
    const simulate = await plant(bug);
    let failure = null;
    for (let seed = 1; seed <= Number(maxSeeds) && !failure; seed++) failure = await simulate(seed);
    console.log(`${name}: ${failure?.split('\n')[0].slice(0, 100) ?? `NOT CAUGHT in ${maxSeeds} seeds`}`);
    if (!failure) process.exitCode = 1;
  }
}

void main();
