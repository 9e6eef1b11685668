import { installPackages } from './install.mjs';

installPackages();
const { buildWebIfStale, bundlePreview } = await import('./build.mjs');
await bundlePreview();
const { main } = await import('../dist/preview.mjs');
await main(buildWebIfStale);
