// What the phone's runtime has and Hermes 0.12, the newest that npm can run, lacks. None of this is shipped.
// Add a line only for something that is in the source of the Hermes or the Expo that React Native ships.
const { fromByteArray, toByteArray } = require('base64-js');
globalThis.atob = (text) =>
  Array.from(toByteArray(text.padEnd(Math.ceil(text.length / 4) * 4, '=')), (byte) => String.fromCharCode(byte)).join(
    '',
  );
globalThis.btoa = (text) => {
  if (/[\u0100-\uffff]/.test(text)) throw new Error('btoa takes only Latin-1');
  return fromByteArray(Uint8Array.from(text, (letter) => letter.charCodeAt(0)));
};

const { TextDecoder, TextEncoder } = require('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { TextDecoder, TextEncoder });
// The very implementation that Expo installs.
const { URL, URLSearchParams } = require('whatwg-url-minimum');
Object.assign(globalThis, { URL, URLSearchParams });

for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

// React Native's own needs its whole event system, and nothing in the sample is aborted.
globalThis.AbortController = class {
  signal = { aborted: false };
};

// The phones' Intl has only Collator, DateTimeFormat and NumberFormat.
globalThis.Intl = { getCanonicalLocales: (locales) => [locales ?? []].flat() };
