import { readFileSync } from 'node:fs';
import { codedError, isAndroid } from './device';

/** What a pattern captures in a library's Kotlin or Swift. A fake that takes its values from here cannot drift. */
export function fromSource(path, pattern) {
  const found = pattern.exec(readFileSync(`node_modules/${path}`, 'utf8'));
  if (!found) throw new Error(`${path} no longer has ${pattern}`);
  return found[1];
}

/** One of Expo's native exceptions as JavaScript sees it, with its own message unless that has blanks to fill. */
export function nativeError(path, name, message) {
  const body = fromSource(path, new RegExp(`(class ${name}\\b[^]*?)(?=\\n[\\w ]*class |$)`));
  const [code] = /(?<=")E_\w+/.exec(body) ?? [inferredCode(name)];
  return codedError(code, message ?? /"(.+)"/.exec(body)[1]);
}

/** Expo makes it from the class's name, which Android's release builds replace by a letter. */
const inferredCode = (name) =>
  isAndroid
    ? 'ERR_A'
    : `ERR_${name
        .replace(/Exception$/, '')
        .replace(/(.)([A-Z])/g, '$1_$2')
        .toUpperCase()}`;

/** The path of a file in an Expo module's Android source. */
export const kotlinOf = (library, file) =>
  `${library}/android/src/main/java/expo/modules/${library === 'expo-modules-core' ? 'kotlin' : library.replace(/^expo|-/g, '')}/${file}.kt`;

export const swiftOf = (library, file) => `${library}/ios/${file}.swift`;
