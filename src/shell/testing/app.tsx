import { act, cleanup, configure, render, screen, waitFor } from '@testing-library/react-native';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO, startStandIn } from '../../../stand-in';
import { device } from '@/device/testing/device';

export { device };

configure({ asyncUtilTimeout: 60_000 });

let running;
const servers = [];

// The database and the server answer in their own time, which no `act` can enclose.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(async () => {
  await endApp();
  await Promise.all(servers.splice(0).map((server) => server.close()));
});

/** Runs something that the phone or its user does, such as `device.leaveApp`, and lets the app react. */
export const happens = (event) =>
  act(async () => {
    await event();
    await new Promise((resolve) => setTimeout(resolve, 10));
  });

/** Waits for the system's prompt, then passes or cancels it. */
export async function answerPrompt(passes, options) {
  await waitFor(() => expect(device.prompt).not.toBeNull());
  await happens(() => device.prompt(passes, options));
}

export async function startServer(options) {
  servers.push(await startStandIn(options));
  return servers.at(-1);
}

/** Loads the bundle in a new process and draws nothing, as the system does for a background task. */
export function loadApp() {
  jest.resetModules();
  require('../../../index');
  running = { session: require('@/features/account/session').session };
  return running;
}

/** Starts the whole app on what the phone holds. After it, `require` gives that run's modules. */
export async function launchApp() {
  const { session } = loadApp();
  const { App } = require('../App');
  await render(<App />);
  await waitFor(() => expect(session.state().kind).not.toBe('opening'));
  return { session, workspace: session.state().workspace };
}

/** Ends the process without warning, as the system may. */
export async function endApp() {
  if (!running) return;
  void running.session.state().workspace?.sync.stop();
  running = undefined;
  device.endProcess();
  await cleanup();
}

/** Starts the app as on a phone that connected earlier, and waits for its first sync. */
export async function launchConnected({ server: given, prepare, ...options } = {}) {
  const server = given ?? (await startServer(options));
  prepare?.(server.web);
  const login = { ...DEMO, serverUrl: server.url, userId: DEMO.loginName, connectedAt: Date.now(), headers: {} };
  device.keychain.set('login', { value: JSON.stringify(login) });
  mkdirSync(join(device.disk, 'documents/SQLite'), { recursive: true });
  const app = await launchApp();
  await waitFor(() =>
    expect(app.workspace.sync.status()).toMatchObject({ activity: 'idle', lastSyncAt: expect.any(Number) }),
  );
  await screen.findByRole('button', { name: 'Add bookmark' });
  return { ...app, server };
}
