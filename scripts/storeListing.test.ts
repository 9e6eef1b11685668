import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import config from '../app.config';

const LIMITS = {
  title: 50,
  short_description: 80,
  full_description: 4000,
  [`changelogs/${config.android.versionCode}`]: 500,
};

test.for(['en-US', 'de-DE', 'fr-FR', 'es-ES'])(
  'the %s store listing is complete for this version, and fits',
  (locale) => {
    for (const [name, limit] of Object.entries(LIMITS)) {
      const { length } = readFileSync(
        new URL(`../fastlane/metadata/android/${locale}/${name}.txt`, import.meta.url),
        'utf8',
      ).trim();
      expect(length, name).toBeGreaterThan(0);
      expect(length, name).toBeLessThanOrEqual(limit);
    }
  },
);
