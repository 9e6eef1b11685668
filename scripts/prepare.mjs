// npm runs this before it packs the preview, also when it installs from a git address.
import { installPackages } from './install.mjs';

installPackages();
const { buildWebIfStale, bundlePreview } = await import('./build.mjs');
await Promise.all([bundlePreview(), buildWebIfStale()]);
