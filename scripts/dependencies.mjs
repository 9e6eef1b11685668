import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './project.mjs';

export const NOTICES = join(ROOT, 'src/features/licences/notices.json');

/** Expo and React Native list their build tools as dependencies. `npm test` checks that the bundles need no notice more. */
const BUILD_TOOLS = new RegExp(
  `^(${[
    '@expo/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|require-utils|schema-utils)',
    '@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    '@types/.*|@babel/(?!runtime).*|convert-source-map|babel-preset-expo|expo-build-properties|expo-modules-(autolinking|cli)',
    'flow-parser|hermes-compiler|metro-source-map|react-devtools-core|tinyglobby|xml2js|yargs',
  ].join('|')})$`,
);

/** Build tools that put some code of their own into the app. */
const ALSO_SHIPPED = ['@expo/cli', '@react-native/js-polyfills', '@sqlite.org/sqlite-wasm'];

const read = (...path) => readFileSync(join(ROOT, ...path), 'utf8');

function shippedPackages() {
  const { packages } = JSON.parse(read('package-lock.json'));
  const locate = (name, from) => {
    const path = `${from && `${from}/`}node_modules/${name}`;
    return packages[path] || !from
      ? path
      : locate(name, from.slice(0, Math.max(0, from.lastIndexOf('/node_modules/'))));
  };
  const found = new Set(['']);
  for (const path of found) {
    const names = Object.keys(packages[path].dependencies ?? {}).filter((name) => !BUILD_TOOLS.test(name));
    for (const name of names) found.add(locate(name, path));
  }
  return [...found, ...ALSO_SHIPPED.map((name) => locate(name, 'node_modules/expo'))];
}

/** Joins the lines of each paragraph, so that the text wraps to a phone's width. */
const unwrap = (text) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

function noticeOf(path) {
  const { name, version, license, author } = JSON.parse(read(path, 'package.json'));
  const files = readdirSync(join(ROOT, path), { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)\b/i.test(entry.name))
    .map((entry) => entry.name);
  const text = files
    .sort()
    .map((file) => read(path, file))
    .join('\n\n');
  const holder = (author?.name ?? author ?? '').replace(/\s*[<(].*/, '');
  return { name, version, licence: license, text: unwrap(text) || (holder && `© ${holder}`) };
}

/** expo-sqlite compiles SQLCipher in, and its licence is only in that source. */
function sqlCipherNotice() {
  const source = read('node_modules/expo-sqlite/vendor/sqlcipher/sqlite3.c');
  const [text] = /Copyright \(c\) [\d -]+,? ZETETIC LLC[^]*?SUCH DAMAGE\./.exec(source);
  const [, version] = /#define CIPHER_VERSION_NUMBER (\S+)/.exec(source);
  return { name: 'SQLCipher', version, licence: 'BSD-3-Clause', text: unwrap(text.replace(/^\*\*/gm, '')) };
}

/** Tassel first, then what it ships by name. Many share a text, which is stored once. */
export function collectNotices() {
  const [own, ...others] = [...shippedPackages().map(noticeOf), sqlCipherNotice()];
  const key = ({ name, version }) => `${name.toLowerCase()} ${version}`;
  const distinct = [...new Map(others.map((notice) => [key(notice), notice])).values()];
  const notices = [own, ...distinct.sort((a, b) => (key(a) < key(b) ? -1 : 1))];
  const texts = [...new Set(notices.map(({ text }) => text))];
  return { packages: notices.map((notice) => ({ ...notice, text: texts.indexOf(notice.text) })), texts };
}
