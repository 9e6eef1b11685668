import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { collectNotices, NOTICES } from './dependencies.mjs';

const notices = collectNotices();
writeFileSync(NOTICES, await format(JSON.stringify(notices), { ...(await resolveConfig(NOTICES)), parser: 'json' }));
console.log(`Wrote the notices of ${notices.packages.length} packages.`);
