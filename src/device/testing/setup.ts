import '@shopify/flash-list/jestSetup';
import { device } from './device';
import { fakeExpoModules } from './fakeExpoModules';
import { createMMKV, fakeReactNative, reportNetworkChanges } from './fakeReactNative';

/** Restarting the app loads its modules afresh. These are slow to load and hold nothing of the app's. */
const LOADED_ONCE = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  'react-native',
  'react-native-paper',
  'react-native-screens',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
];

function mockOnce(name, load) {
  let module;
  jest.doMock(name, () => (module ??= load()));
}
for (const name of LOADED_ONCE) mockOnce(name, () => jest.requireActual(name));
mockOnce('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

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
  core[lookUp] = (name) => nativeModules()[name] ?? stub(name);
}
jest.doMock('expo-modules-core', () => core);
jest.doMock('react-native-mmkv', () => ({ createMMKV }));
jest.doMock('react-native-webview', () => ({ __esModule: true, default: 'WebView', WebView: 'WebView' }));
fakeReactNative();

beforeEach(() => device.reset());
afterAll(() => device.remove());
