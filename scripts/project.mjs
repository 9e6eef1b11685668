import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Keeps Expo's tools off the network. */
export const ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const readIfPresent = (path) => (existsSync(path) ? readFileSync(path, 'utf8') : null);

/** Null if there is no such file. */
export const readJson = (path) => JSON.parse(readIfPresent(path));

/** Runs a command in the project's root, and says whether it succeeded. Its output goes to standard error. */
export function attempt(command, args, options = {}) {
  const shell = process.platform === 'win32' && command === 'npm';
  return (
    spawnSync(command, args, { cwd: ROOT, env: ENVIRONMENT, stdio: ['ignore', 2, 2], shell, ...options }).status === 0
  );
}

export function stop(message) {
  console.error(message);
  process.exit(1);
}
