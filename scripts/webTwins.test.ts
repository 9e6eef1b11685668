import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from './project.mjs';

// Metro goes by extension before platform, so it would silently prefer `list.ts` to `list.web.tsx`.
test("each browser twin has the extension of the phone's file", () => {
  const files = readdirSync(join(ROOT, 'src'), { recursive: true });
  const twins = files.filter((file) => /\.web\.tsx?$/.test(file));
  expect(twins).not.toEqual([]);
  expect(twins.filter((twin) => !files.includes(twin.replace('.web.', '.')))).toEqual([]);
});
