import { randomFillSync } from 'node:crypto';
import { device, inProcess, isAndroid, record } from './device';
import { fakeFetch } from './fakeFetch';
import { fakeFiles } from './fakeFiles';
import { fakeSqlite } from './fakeSqlite';
import { fromSource, kotlinOf, nativeError, swiftOf } from './librarySource';

export const AFTER_FIRST_UNLOCK_HERE = Number(
  fromSource(swiftOf('expo-secure-store', 'SecureStoreAccessible'), /afterFirstUnlockThisDeviceOnly = (\d)/),
);
const AUTHENTICATION = (isAndroid ? kotlinOf : swiftOf)('expo-local-authentication', 'LocalAuthenticationModule');
const levelOf = (name) =>
  Number(fromSource(AUTHENTICATION, new RegExp(`(?:LEVEL_|case )${name}(?:_STRONG)? = (\\d)`, 'i')));
const LEVELS = { none: levelOf('none'), pin: levelOf('secret'), biometrics: levelOf('biometric') };
const refusal = (error) => ({ success: false, error: fromSource(AUTHENTICATION, new RegExp(`"(${error})"`)) });
const TASK_EVENT = fromSource(swiftOf('expo-task-manager', 'TaskManagerModule'), /EXECUTE_TASK_EVENT_NAME = "(.+)"/);
const TASKS_AVAILABLE = Number(
  fromSource(swiftOf('expo-background-task', 'BackgroundTaskRecords'), /available = (\d)/),
);

const emitter = (members) => Object.assign(new globalThis.expo.NativeModule(), members);

function secureStore(process) {
  function get(name) {
    if (device.unreadableSecrets.has(name)) {
      const exceptions = (isAndroid ? kotlinOf : swiftOf)('expo-secure-store', 'SecureStoreExceptions');
      throw nativeError(
        exceptions,
        isAndroid ? 'DecryptException' : 'KeyChainException',
        `Could not decrypt '${name}'`,
      );
    }
    return device.keychain.get(name)?.value ?? null;
  }
  const set = (value, name, options) => void device.keychain.set(name, { value, ...options });
  return {
    ...(!isAndroid && { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: AFTER_FIRST_UNLOCK_HERE }),
    getValueWithKeySync: get,
    setValueWithKeySync: set,
    getValueWithKeyAsync: inProcess(process, get),
    setValueWithKeyAsync: inProcess(process, set),
    deleteValueWithKeyAsync: inProcess(process, (name) => void device.keychain.delete(name)),
  };
}

const localAuthentication = (process) => ({
  getEnrolledLevelAsync: inProcess(process, () => LEVELS[device.protection]),
  authenticateAsync: inProcess(process, (options) => {
    record('authenticate', options);
    if (device.protection === 'none') return refusal(isAndroid ? 'not_enrolled' : 'passcode_not_set');
    if (device.prompt) return refusal('app_cancel');
    if (!isAndroid) device.setPresence('inactive');
    else if (device.promptLeavesApp) device.setPresence('background');
    return new Promise((resolve) => {
      // The result comes first, and then the app is active again.
      device.prompt = async (success, { comesBack = true } = {}) => {
        device.prompt = null;
        resolve(success ? { success } : refusal('user_cancel'));
        await new Promise(setImmediate);
        if (comesBack) device.returnToApp();
      };
    });
  }),
});

function intentLauncher(process) {
  let isWaiting = false;
  const start = inProcess(process, (action, params) => {
    if (isWaiting) {
      const name = 'ActivityAlreadyStartedException';
      throw nativeError(kotlinOf('expo-intent-launcher', `exceptions/${name}`), name);
    }
    record('startActivity', action, params);
    if (params.className && !device.installedApps.has(params.packageName))
      throw nativeError(
        kotlinOf('expo-modules-core', 'exception/CodedException'),
        'UnexpectedException',
        'android.content.ActivityNotFoundException',
      );
    isWaiting = true;
    // Only an activity in a new task answers without the user's coming back from it.
    return new Promise((resolve) => {
      if (params.flags & 0x10000000) setImmediate(() => resolve({ resultCode: 0 }, (isWaiting = false)));
    });
  });
  return isAndroid ? { startActivity: start } : {};
}

function webBrowser(process) {
  let dismiss;
  return {
    openBrowserAsync: inProcess(process, (url) => {
      if (!device.installedApps.has('browser'))
        throw nativeError(kotlinOf('expo-web-browser', 'WebBrowserExceptions'), 'NoMatchingActivityException');
      record('openTab', url);
      return isAndroid ? { type: 'opened' } : new Promise((resolve) => (dismiss = resolve));
    }),
    ...(!isAndroid && {
      dismissBrowser: inProcess(process, () => {
        if (!dismiss)
          throw nativeError(swiftOf('expo-web-browser', 'WebBrowserExceptions'), 'WebBrowserNotOpenException');
        record('closeTab');
        dismiss = void dismiss({ type: 'dismiss' });
      }),
    }),
  };
}

/** Android forgets a share as it reports it. iOS reports it until it is cleared. */
function shareIntent(process) {
  const module = emitter({
    getShareIntent: inProcess(process, (url) => {
      record('getShareIntent', url);
      const value = device.waitingShare;
      if (isAndroid) device.waitingShare = null;
      if (value) module.emit('onChange', { value });
    }),
    clearShareIntent: (key) => void ((isAndroid || key === 'tasselShareKey') && (device.waitingShare = null)),
  });
  return module;
}

function taskManager(process) {
  const module = emitter({
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: TASK_EVENT,
    isTaskRegisteredAsync: inProcess(process, (name) => device.backgroundTasks.has(name)),
    notifyTaskFinishedAsync: inProcess(process, (_name, { result }) => device.emit('taskFinished', result)),
  });
  process.events.on('task', (taskName) => module.emit(module.EVENT_NAME, { executionInfo: { taskName } }));
  return module;
}

/** Each library's own JavaScript runs over these, which follow its Kotlin and Swift. */
export const fakeExpoModules = (process) => ({
  ...fakeFiles(process),
  ExpoFetchModule: fakeFetch(process),
  ExpoSQLite: fakeSqlite(process),
  ExpoSecureStore: secureStore(process),
  ExpoLocalAuthentication: localAuthentication(process),
  ExpoIntentLauncher: intentLauncher(process),
  ExpoWebBrowser: webBrowser(process),
  ExpoShareIntentModule: shareIntent(process),
  ExpoTaskManager: taskManager(process),
  ExpoBackgroundTask: {
    getStatusAsync: async () => TASKS_AVAILABLE,
    registerTaskAsync: inProcess(process, (name) => void device.backgroundTasks.add(name)),
    unregisterTaskAsync: inProcess(process, (name) => void device.backgroundTasks.delete(name)),
  },
  ExpoScreenCapture: {
    preventScreenCapture: inProcess(process, () => void (device.isScreenSecure = true)),
    allowScreenCapture: inProcess(process, () => void (device.isScreenSecure = false)),
    ...(!isAndroid && {
      enableAppSwitcherProtection: inProcess(process, () => void (device.blursWhenInactive = true)),
      disableAppSwitcherProtection: inProcess(process, () => void (device.blursWhenInactive = false)),
    }),
  },
  ExpoClipboard: {
    getStringAsync: inProcess(process, () => device.clipboard),
    setStringAsync: inProcess(process, (text) => Boolean((device.clipboard = text))),
  },
  ExpoCrypto: { getRandomValues: randomFillSync },
  ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
  ExpoLocalization: emitter({ getLocales: () => device.languages.map((languageTag) => ({ languageTag })) }),
});
