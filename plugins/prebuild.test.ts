import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { runInNewContext } from 'node:vm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const { AndroidConfig, XML } = require('expo/config-plugins');
const Parser = require('web-tree-sitter');
const { replaceOrFail } = require('./editing');

const ANDROID = 'android/app/src/main';
const KOTLIN = `${ANDROID}/java/app/tassel/bookmarks`;
const ACTIVITY = `${KOTLIN}/MainActivity.kt`;
const APPLICATION = `${KOTLIN}/MainApplication.kt`;
const EXTENSION = 'ios/SavetoTassel/ShareViewController.swift';
const REACT_ANDROID = 'node_modules/react-native/ReactAndroid/src/main/java';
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

describe('the generated code parses', () => {
  async function syntaxErrors(language, source) {
    await Parser.init();
    const parser = new Parser();
    parser.setLanguage(
      await Parser.Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`)),
    );
    const errorsIn = (node) =>
      node.isError || node.isMissing
        ? [source.split('\n')[node.startPosition.row].trim()]
        : node.children.filter((child) => child.hasError).flatMap(errorsIn);
    // This grammar predates Swift's `if let x = try await …`, which the library's own code has.
    return errorsIn(parser.parse(source.replace(/(if let \w+ = try[?!]?) await/g, '$1')).rootNode);
  }

  test.for([
    ['kotlin', () => readdirSync(join(project, KOTLIN)).map((name) => `${KOTLIN}/${name}`)],
    ['swift', () => [APP_DELEGATE, EXTENSION]],
  ])('as %s, and a broken copy does not', async ([language, paths]) => {
    for (const path of paths()) {
      expect(await syntaxErrors(language, read(path)), path).toEqual([]);
      expect(await syntaxErrors(language, read(path).replace(/func? /, '$&(')), path).not.toEqual([]);
    }
  });
});

describe('Android', () => {
  test('text and importable files are shared into the one activity', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    const send = activity['intent-filter'].filter(({ action }) => action[0].$['android:name'].includes('SEND'));
    expect(send.map(({ data }) => data.map(({ $ }) => $['android:mimeType']))).toEqual([
      ['text/*', 'application/json', 'application/zip', 'application/octet-stream'],
    ]);
    expect(activity.$['android:launchMode']).toBe('singleTask');
  });

  test('the activity holds a share, with its subject, before any library sees the intent', () => {
    const kotlin = read(ACTIVITY);
    expect(kotlin).toMatch(/intent = holdShare\(intent, savedInstanceState != null[^]*super\.onCreate\(null\)/);
    expect(kotlin).toContain('super.onNewIntent(holdShare(intent, false))');
    expect(kotlin).toContain('getCharSequenceExtra(Intent.EXTRA_SUBJECT)');
    expect(kotlin.match(/\.setComponent\(componentName\)/g)).toHaveLength(2);
    expect(kotlin.match(/fun invokeDefaultOnBackPressed/g)).toHaveLength(1);
  });

  test('expo-share-intent still has what the activity relies on', () => {
    const source = (name) =>
      read(`node_modules/expo-share-intent/android/src/main/java/expo/modules/shareintent/ExpoShareIntent${name}.kt`);
    expect(source('Singleton')).toMatch(/^object ExpoShareIntentSingleton[^]*^ +var intent: Intent\?/m);
    expect(source('Module')).toContain('"title" to intent.getCharSequenceExtra(Intent.EXTRA_TITLE)');
    expect(source('Module')).toMatch(/handleShareIntent\(ExpoShareIntentSingleton.intent!!\);\s+\w+.intent = null/);
    expect(source('Module')).toMatch(
      /ACTION_VIEW\) {\s+\w+\(mapOf\( "text" to intent.dataString, "type" to "text"\)\)/,
    );
  });

  test('requests go through a client that gives up on a dead address and sends a POST once', () => {
    expect(read(APPLICATION)).toMatch(/setOkHttpClientFactory\(HttpClientFactory\(\)\)[^]*loadReactNative\(this\)/);
    expect(read(`${KOTLIN}/HttpClientFactory.kt`)).toMatch(/^package app\.tassel\.bookmarks$/m);
    expect(read('node_modules/expo/android/src/main/java/expo/modules/fetch/ExpoFetchModule.kt')).toContain(
      'OkHttpClientProvider.createClient(reactContext)',
    );
    expect(read(`${REACT_ANDROID}/com/facebook/react/modules/network/OkHttpClientProvider.kt`)).toMatch(
      /fun createClient\(context: Context\).*\s+return factory\?\.createNewNetworkModuleClient\(\)/,
    );
  });

  test('the web view is one that saves no file, and its library still allows that', () => {
    expect(read(APPLICATION)).toMatch(
      /removeAll { it is [\w.]+RNCWebViewPackage }\s+add\(NoDownloadsWebViewPackage\(\)\)/,
    );
    const library = (path) => read(`node_modules/react-native-webview/${path}`);
    expect(library('android/src/newarch/com/reactnativecommunity/webview/RNCWebViewManager.java')).toMatch(
      /public class RNCWebViewManager[^]*protected RNCWebViewWrapper createViewInstance\(@NonNull ThemedReactContext/,
    );
    expect(library('src/RNCWebViewNativeComponent.ts')).toContain('onFileDownload?: DirectEventHandler');
  });

  test('each class that our Kotlin imports from a library is in that library', () => {
    const roots = [
      REACT_ANDROID,
      'node_modules/react-native-webview/android/src/main/java',
      'node_modules/react-native-webview/android/src/newarch',
    ];
    const imported = readdirSync('plugins/android').flatMap((name) =>
      [...read(`${KOTLIN}/${name}`).matchAll(/^import (com\..+)$/gm)].map((match) => match[1].replaceAll('.', '/')),
    );
    const exists = (path) => roots.some((root) => ['kt', 'java'].some((end) => existsSync(`${root}/${path}.${end}`)));
    expect(imported.length).toBeGreaterThan(0);
    expect(imported.filter((path) => !exists(path))).toEqual([]);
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

  test('the share extension takes links, text and files, and uses the key that the app collects', () => {
    const plist = withoutSpace('ios/SavetoTassel/ShareExtension-Info.plist');
    expect(plist).toContain('<key>NSExtensionActivationSupportsText</key><true/>');
    expect(plist).toContain('<key>NSExtensionActivationSupportsWebURLWithMaxCount</key><integer>1</integer>');
    expect(plist).toContain('<key>NSExtensionActivationSupportsFileWithMaxCount</key><integer>1</integer>');
    const swift = read(EXTENSION);
    expect(swift).toContain('sharedKey: String = "tasselShareKey"');
    expect(swift).toContain(String.raw`"\(shareProtocol)://dataUrl=\(sharedKey)?nonce=\(nonce)#\(type)"`);
  });

  test('of several attachments a link is taken before a text, through functions that the extension has', () => {
    const swift = read(EXTENSION);
    const choice = /func handleViewLoad[^]*?\n {2}}\n/.exec(swift)[0];
    const handlers = [...choice.matchAll(/await self\.(\w+)/g)].map((match) => match[1]);
    expect(handlers).toEqual(['handlePrepocessing', 'handleLink', 'handleFiles', 'handleText']);
    for (const name of [...handlers, 'redirectToHostApp', 'dismissWithError']) expect(swift).toContain(`func ${name}(`);
    for (const [, name] of choice.matchAll(/Identifier\(self\.(\w+)\)/g))
      expect(swift).toContain(`let ${name}: String`);
  });

  test('Safari hands over the address of the page, not its base', () => {
    const page = { URL: 'https://example.org/bread#crust', baseURI: 'https://example.org/', title: 'Bread' };
    const answers = [];
    runInNewContext(`${read('ios/SavetoTassel/ShareExtensionPreprocessor.js')}; ExtensionPreprocessingJS.run(host)`, {
      document: { ...page, querySelectorAll: () => [] },
      host: { completionFunction: (answer) => answers.push(answer) },
    });
    expect(answers).toEqual([{ baseURI: page.URL, meta: '{"title":"Bread"}' }]);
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
  const edited = [ACTIVITY, APPLICATION, APP_DELEGATE, EXTENSION];
  const before = edited.map(read);
  await prebuild('--no-clean');
  expect(edited.map(read)).toEqual(before);
});

test('a changed template stops the build', () => {
  expect(() => replaceOrFail('class MainActivity', 'super.onCreate(null)', '')).toThrow('no longer contains');
});
