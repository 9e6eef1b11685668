import { test } from 'vitest';
import { VIEWPORTS } from './testing';
import { barriers } from './testing/checks/barriers';
import { language } from './testing/language';
import { STRETCHES, walk, WALK_TIMEOUT } from './testing/walk';

// The others have nothing more to check here, but are worth a picture.
test.for(STRETCHES.filter(({ twoPanes }) => twoPanes || process.env.SCREENSHOTS))(
  '$name: on a tablet, axe finds nothing in either theme, and every target is 48 dp',
  { timeout: WALK_TIMEOUT },
  async (stretch) =>
    walk(stretch, {
      language: await language('en'),
      viewport: VIEWPORTS.tablet,
      inspections: [{ fontScale: 1, inspect: barriers }],
    }),
);
