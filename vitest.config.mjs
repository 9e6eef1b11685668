import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const isWalk = ({ moduleId }) => moduleId.includes('/e2e/walks/');

/** The walks are short files that take longest, so by size they would start late. */
class WalksFirst extends BaseSequencer {
  sort = async (files) => (await super.sort(files)).sort((a, b) => isWalk(b) - isWalk(a));
}

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    sequence: { sequencer: WalksFirst },
    projects: [
      {
        extends: true,
        test: {
          name: 'core',
          include: ['{src/core,stand-in,preview,plugins,scripts,native-tests}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          // A worker keeps its browser from one file to the next.
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          globalSetup: 'e2e/testing/globalSetup.ts',
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
