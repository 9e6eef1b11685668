import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const { AndroidConfig, XML } = require('expo/config-plugins');
const { replaceOrFail } = require('./editing');

const ANDROID = 'android/app/src/main';
const ACTIVITY = `${ANDROID}/java/app/tassel/bookmarks/MainActivity.kt`;
const APP_DELEGATE = 'ios/Tassel/AppDelegate.swift';

const project = mkdtempSync(join(tmpdir(), 'tassel-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const withoutSpace = (path) => read(path).replace(/>\s+</g, '><');

function prebuild(...options) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const command = [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', ...options];
  return promisify(execFile)(process.execPath, command, { cwd: project, env });
}

let manifest, application;

beforeAll(async () => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  await prebuild();
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(join(project, ANDROID, 'AndroidManifest.xml'));
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  test('plain text is shared into the one activity', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    const send = activity['intent-filter'].filter(({ action }) => action[0].$['android:name'].includes('SEND'));
    expect(send.map(({ data }) => data)).toEqual([[{ $: { 'android:mimeType': 'text/plain' } }]]);
    expect(activity.$['android:launchMode']).toBe('singleTask');
  });

  test('the activity holds a share, with its subject, before any library sees the intent', () => {
    const kotlin = read(ACTIVITY);
    expect(kotlin).toMatch(/intent = holdShare\(intent, savedInstanceState != null[^]*super\.onCreate\(null\)/);
    expect(kotlin).toContain('super.onNewIntent(holdShare(intent, false))');
    expect(kotlin).toContain('getCharSequenceExtra(Intent.EXTRA_SUBJECT)');
    expect(kotlin.match(/Intent\(Intent\.ACTION_\w+\)\s*\.setComponent\(componentName\)/g)).toHaveLength(2);
    expect(kotlin.match(/fun invokeDefaultOnBackPressed/g)).toHaveLength(1);
    expect(kotlin.split('{').length).toBe(kotlin.split('}').length);
  });

  test('expo-share-intent still has what the activity relies on', () => {
    const source = (name) =>
      read(`node_modules/expo-share-intent/android/src/main/java/expo/modules/shareintent/ExpoShareIntent${name}.kt`);
    expect(source('Singleton')).toMatch(/^object ExpoShareIntentSingleton[^]*^ +var intent: Intent\?/m);
    expect(source('Module')).toContain('"title" to intent.getCharSequenceExtra(Intent.EXTRA_TITLE)');
    expect(source('Module')).toMatch(/handleShareIntent\(ExpoShareIntentSingleton.intent!!\);\s+\w+.intent = null/);
  });

  test('the app and its libraries together ask for the least permissions', async () => {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map((name) => join(project, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path));
    const manifests = [manifest, ...(await Promise.all(libraries.map((path) => XML.readXMLAsync({ path }))))];
    const entries = manifests.flatMap((each) => each.manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const granted = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries) if (entry['tools:node'] === 'remove') granted.delete(entry['android:name']);
    expect([...granted].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  test('nothing is backed up or moved to another phone', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = withoutSpace(`${ANDROID}/res/xml/data_extraction_rules.xml`);
    for (const route of ['cloud-backup', 'device-transfer']) {
      expect(rules).toMatch(new RegExp(`<${route}>.*exclude domain="file".*exclude domain="sharedpref".*</${route}>`));
    }
  });

  test('plain http and the user’s own authorities are allowed', () => {
    expect(application.$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
    expect(withoutSpace(`${ANDROID}/res/xml/network_security_config.xml`)).toContain(
      '<base-config cleartextTrafficPermitted="true"><trust-anchors><certificates src="system" /><certificates src="user" />',
    );
  });

  test('the WebView reports to nobody', () => {
    const settings = application['meta-data'].map(({ $ }) => `${$['android:name']}=${$['android:value']}`);
    expect(settings).toContain('android.webkit.WebView.EnableSafeBrowsing=false');
    expect(settings).toContain('android.webkit.WebView.MetricsOptOut=true');
  });

  test('SQLCipher is on, and every module is built from its source', () => {
    expect(read('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
    expect(JSON.parse(read('package.json')).expo.autolinking.android.buildFromSource).toEqual(['.*']);
  });
});

describe('iOS', () => {
  test.each(['de', 'fr', 'es'])('every permission text is translated into %s', (language) => {
    const keysIn = (path) =>
      read(path)
        .match(/NS\w+UsageDescription/g)
        .sort();
    expect(keysIn(`ios/Tassel/Supporting/${language}.lproj/InfoPlist.strings`)).toEqual(
      keysIn('ios/Tassel/Info.plist'),
    );
  });

  test('the share extension takes links and text, and uses the key that the app collects', () => {
    const plist = withoutSpace('ios/SavetoTassel/ShareExtension-Info.plist');
    expect(plist).toContain('<key>NSExtensionActivationSupportsText</key><true/>');
    expect(plist).toContain('<key>NSExtensionActivationSupportsWebURLWithMaxCount</key><integer>1</integer>');
    const swift = read('ios/SavetoTassel/ShareViewController.swift');
    expect(swift).toContain('sharedKey: String = "tasselShareKey"');
    expect(swift).toContain(String.raw`"\(shareProtocol)://dataUrl=\(sharedKey)?nonce=\(nonce)#\(type)"`);
  });

  test('only Face ID and the local network are asked for, each with its reason', () => {
    const reasons = withoutSpace('ios/Tassel/Info.plist').matchAll(/<key>(\w+UsageDescription)<\/key><string>(.*?)</g);
    expect(Object.fromEntries([...reasons].map((match) => match.slice(1)))).toEqual({
      NSFaceIDUsageDescription: 'Tassel uses Face ID to unlock your bookmarks.',
      NSLocalNetworkUsageDescription: 'Tassel connects to your Nextcloud server on this network.',
    });
  });

  test('plain http and the background task are allowed', () => {
    const plist = withoutSpace('ios/Tassel/Info.plist');
    // Beside any other exception, iOS ignores this one.
    expect(plist).toContain('<dict><key>NSAllowsArbitraryLoads</key><true/></dict>');
    expect(plist).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
  });

  test('requests are not cached, nothing is backed up, and SQLCipher is on', () => {
    expect(read(APP_DELEGATE)).toMatch(/diskCapacity: 0[^]*isExcludedFromBackup = true[^]*ExpoReactNativeFactory\(/);
    expect(JSON.parse(read('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
  });
});

test('a second prebuild adds no second copy of the native code', async () => {
  const before = [read(ACTIVITY), read(APP_DELEGATE)];
  await prebuild('--no-clean');
  expect([read(ACTIVITY), read(APP_DELEGATE)]).toEqual(before);
});

test('a changed template stops the build', () => {
  expect(() => replaceOrFail('class MainActivity', 'super.onCreate(null)', '')).toThrow('no longer contains');
});
