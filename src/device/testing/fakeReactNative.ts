import { AppRegistry, AppState, BackHandler, DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { device, inProcess, isAndroid, record } from './device';
import { fromSource } from './librarySource';

const NETWORK_EVENT = fromSource('@react-native-community/netinfo/ios/RNCNetInfo.mm', /sendEventWithName:@"(.+?)"/);

function listen(event, listener) {
  const { events } = device.process;
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
}

function netInfoState() {
  const { isConnected, isConnectionExpensive, isUnknown } = device.network;
  if (isUnknown) return { type: 'unknown', isConnected: false, details: {} };
  const type = isConnectionExpensive ? 'cellular' : 'wifi';
  return isConnected ? { type, isConnected, details: { isConnectionExpensive } } : { type: 'none', isConnected };
}

/** React Native's own native modules, which its Jest preset leaves as empty stubs, and NetInfo's. */
export function fakeReactNative() {
  Object.defineProperty(AppState, 'currentState', { get: () => device.presence, configurable: true });
  AppState.addEventListener = (event, listener) => listen(event === 'change' ? 'presence' : event, listener);

  AppRegistry.registerComponent = AppRegistry.registerHeadlessTask = () => undefined;

  Linking.addEventListener = listen;
  Linking.getInitialURL = async () => device.launchUrl;
  Linking.openURL = async (url) => {
    if (!device.installedApps.has(url.startsWith('market:') ? 'store' : 'browser')) throw new Error('No activity');
    record('openURL', url);
  };

  BackHandler.exitApp = () => {
    record('moveTaskToBack');
    setImmediate(device.leaveApp);
  };
  const share = async (content) => (record('share', content), { action: 'sharedAction' });
  NativeModules.Networking.clearCookies = (done) => done(true, record('clearCookies'));
  const modules = {
    ShareModule: { share },
    ActionSheetManager: {
      showShareActionSheetWithOptions: (content, _fail, succeed) => share(content).then(() => succeed(true)),
    },
    ToastAndroid: { getConstants: () => ({ SHORT: 0 }), show: (text) => record('systemToast', text) },
    KeyboardController: {
      getConstants: () => ({ keyboardBorderRadius: 0 }),
      setInputMode() {},
      setDefaultMode() {},
      addListener() {},
      removeListeners() {},
    },
    RNCNetInfo: {
      ...(!isAndroid && { configure() {} }),
      getCurrentState: () => inProcess(device.process, netInfoState)(),
      addListener() {},
      removeListeners() {},
    },
  };
  for (const [name, value] of Object.entries(modules)) Object.defineProperty(NativeModules, name, { value });
  // Each of these binds to its native module as it is first loaded.
  for (const name of ['DeviceEventEmitter', 'NativeEventEmitter', 'Networking', 'Share', 'ToastAndroid']) {
    void require('react-native')[name];
  }
}

export function reportNetworkChanges(process) {
  process.events.on('network', () => DeviceEventEmitter.emit(NETWORK_EVENT, netInfoState()));
  process.events.on('exit', () => DeviceEventEmitter.removeAllListeners(NETWORK_EVENT));
}

export const pressBack = () => DeviceEventEmitter.emit('hardwareBackPress');

/** MMKV keeps only as much of a key as its cipher takes, and reads what another key wrote as noise. */
export function createMMKV(options) {
  record('createMMKV', options);
  const cut = (whole, cipher) => whole?.slice(0, cipher === 'AES-256' ? 32 : 16);
  let key = cut(options.encryptionKey, options.encryptionType);
  return {
    getString: (name) =>
      device.mmkv.get(name) && (device.mmkv.get(name).key === key ? device.mmkv.get(name).value : '\ufffd'),
    set: (name, value) => void device.mmkv.set(name, { key, value }),
    remove: (name) => device.mmkv.delete(name),
    encrypt: (whole, cipher) => void (key = cut(whole, cipher)),
    clearAll: () => device.mmkv.clear(),
  };
}
