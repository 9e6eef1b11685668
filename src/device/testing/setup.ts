import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { device } from './device';
import { fakeExpoModules } from './fakeExpoModules';

/** Restarting the app loads its modules afresh. These are slow to load and hold nothing of the app's. */
const LOADED_ONCE = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  'react-native-gesture-handler',
  'react-native-gesture-handler/ReanimatedSwipeable',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-paper',
  'react-native-screens',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
];

function mockOnce(name, load) {
  let module;
  jest.doMock(name, () => (module ??= load()));
}
// Its exports are getters, which would load a second copy after a restart.
mockOnce('react-native', () => {
  const loaded = {};
  return new Proxy(jest.requireActual('react-native'), { get: (exports, name) => (loaded[name] ??= exports[name]) });
});
for (const name of LOADED_ONCE) mockOnce(name, () => jest.requireActual(name));
// Under Jest worklets run on the one thread, as in a browser, so there is no second runtime to hand over.
mockOnce('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  __esModule: true,
  getUIRuntimeHolder: () => ({}),
}));
// The test renderer gives its views no native tags.
jest.doMock('react-native-keyboard-controller/lib/commonjs/utils/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
mockOnce('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const { createMMKV, fakeReactNative, reportNetworkChanges } = require('./fakeReactNative');

const modulesByProcess = new WeakMap();
function nativeModules() {
  if (!modulesByProcess.has(device.process)) {
    modulesByProcess.set(device.process, fakeExpoModules(device.process));
    reportNetworkChanges(device.process);
  }
  return modulesByProcess.get(device.process);
}

const core = require('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const stub = core[lookUp];
  core[lookUp] = (name) => (name === 'ExpoGo' ? null : (nativeModules()[name] ?? stub(name)));
}
jest.doMock('expo-modules-core', () => core);
jest.doMock('react-native-mmkv', () => ({ createMMKV }));
jest.doMock('react-native-webview', () => require('../webView/testing/fakeWebView'));
fakeReactNative();

beforeEach(() => device.reset());
afterAll(() => device.remove());
// Reanimated tidies up after an unmount in the next frame, which must not find Jest's globals gone.
afterAll(() => new Promise((resolve) => startTimer(resolve, 20)));

// An ended process leaves its timers behind, and they must not keep Jest waiting.
const startTimer = setTimeout;
globalThis.setTimeout = Object.assign((...values) => startTimer(...values).unref(), startTimer);
