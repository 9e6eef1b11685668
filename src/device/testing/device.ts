import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const isAndroid = process.env.EXPO_OS === 'android';

export const codedError = (code, message) => Object.assign(new Error(message), { code });

function newState() {
  const disk = mkdtempSync(join(tmpdir(), 'tassel-'));
  for (const folder of ['documents', 'cache', 'picked', 'lent', 'group']) mkdirSync(join(disk, folder));
  return {
    disk,
    keychain: new Map(),
    /** Names whose reading fails, as it does before an iPhone's first unlock or in a damaged keystore. */
    unreadableSecrets: new Set(),
    mmkv: new Map(),
    presence: 'active',
    /** With `isUnknown`, the system has not yet told the app. */
    network: { isConnected: true, isConnectionExpensive: false },
    /** iOS's permission: 'allowed', 'unasked' or 'denied'. Asking makes the app inactive. */
    localNetwork: 'allowed',
    languages: ['en-US'],
    /** 'none', 'pin' or 'biometrics'. */
    protection: 'biometrics',
    /** As before Android 11, where the prompt is another activity. */
    promptLeavesApp: false,
    /** Answers the open prompt. */
    prompt: null,
    isScreenSecure: false,
    blursWhenInactive: false,
    installedApps: new Set(['org.tasks', 'browser', 'store']),
    clipboard: '',
    /** What the file picker answers: `{ name, bytes }`, null for cancel, or a promise of either. */
    fileToPick: null,
    picksFolder: true,
    waitingShare: null,
    launchUrl: null,
    backgroundTasks: new Set(),
    /** What the app asked of the system, in order, as `[name, ...arguments]`. */
    calls: [],
  };
}

const newProcess = () => ({ isAlive: true, events: new EventEmitter().setMaxListeners(0) });

/** The simulated phone under the native fakes. It outlives the app's process, and is new for each test. */
export const device = {
  ...newState(),
  process: newProcess(),

  callsTo: (name) => device.calls.filter((call) => call[0] === name).map((call) => call.slice(1)),
  emit: (event, ...values) => device.process.events.emit(event, ...values),

  setPresence(presence) {
    if (presence === device.presence) return;
    device.presence = presence;
    device.emit('presence', presence);
  },
  leaveApp() {
    if (!isAndroid && device.presence === 'active') device.setPresence('inactive');
    device.setPresence('background');
  },
  returnToApp: () => device.setPresence('active'),

  setNetwork(change) {
    Object.assign(device.network, change);
    device.emit('network');
  },

  /** With no app running, this is the share that will launch it. */
  share(text, subject = '') {
    device.leaveApp();
    if (isAndroid) {
      device.waitingShare = { text, type: 'text', meta: { title: subject } };
    } else {
      const type = /^https?:\S+$/.test(text) ? 'weburl' : 'text';
      const meta = subject ? JSON.stringify({ title: subject }) : '';
      device.waitingShare = JSON.stringify(type === 'text' ? { text, type } : { weburls: [{ url: text, meta }], type });
      openFromExtension(type);
    }
    device.returnToApp();
  },

  /** Android lends the other app's file, which is in `lent`. iOS copies it to `group`. */
  shareFile(name, content) {
    device.leaveApp();
    const path = join(device.disk, isAndroid ? 'lent' : 'group', name);
    writeFileSync(path, content);
    if (isAndroid) {
      device.waitingShare = { text: `content://files${encodeURI(path)}`, type: 'text' };
    } else {
      const files = [{ path: `file://${encodeURI(path)}`, fileName: name, mimeType: 'text/plain' }];
      device.waitingShare = JSON.stringify({ files, type: 'file' });
      openFromExtension('file');
    }
    device.returnToApp();
  },

  /** Resolves once the task has reported back. */
  runBackgroundTask: () =>
    new Promise((resolve) => {
      device.process.events.once('taskFinished', resolve);
      for (const taskName of device.backgroundTasks) device.emit('task', taskName);
    }),

  /** Nothing that the old process asks for is answered any more. */
  endProcess() {
    device.process.isAlive = false;
    device.emit('exit');
    Object.assign(device, {
      process: newProcess(),
      prompt: null,
      launchUrl: null,
      isScreenSecure: false,
      blursWhenInactive: false,
    });
  },

  reset() {
    device.emit('reset');
    device.remove();
    Object.assign(device, newState());
  },
  remove: () => rmSync(device.disk, { recursive: true, force: true }),
};

function openFromExtension(type) {
  const url = `tassel://dataUrl=tasselShareKey?nonce=${Math.random().toString(16).slice(2)}#${type}`;
  if (!device.emit('url', { url })) device.launchUrl = url;
}

export const record = (name, ...values) => void device.calls.push([name, ...values]);

/** Wraps an asynchronous native call: it runs in a later task, and never if its process has ended. */
export const inProcess =
  (process, call) =>
  (...values) =>
    new Promise((resolve, reject) => {
      // An addon's errors belong to the first test file that loaded it, where they are not an `Error`.
      const fail = ({ code, message }) => reject(codedError(code, message));
      setImmediate(() => process.isAlive && new Promise((done) => done(call(...values))).then(resolve, fail));
    });
