import { toUnicode } from 'punycode/';

/** Each is what one language writes with. Anything else, such as Latin with a Cyrillic "а", may be a disguise. */
const ONE_SCRIPT = [
  'a-z\u00df-\u00f6\u00f8-\u017f\u01a1\u01b0\u0219\u021b\u1ea1-\u1ef9',
  '\u03ac-\u03ce',
  '\u0430-\u045f\u0491',
  '\u0561-\u0586',
  '\u05d0-\u05ea',
  '\u0620-\u06d3',
  '\u0900-\u097f',
  '\u0e01-\u0e4e',
  '\u10d0-\u10fa',
  'a-z\u3005\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff\uac00-\ud7a3',
].map((letters) => new RegExp(`^[${letters}\\d-]+$`));
/** "сосо" is all Cyrillic. */
const PASSES_FOR_LATIN = /^[асеорхуѕіјԁαικνορυ\d-]+$/;

function readableLabel(label: string): string {
  try {
    const letters = toUnicode(label);
    const honest = /[^ -~]/.test(letters) && ONE_SCRIPT.some((script) => script.test(letters));
    return honest && !PASSES_FOR_LATIN.test(letters) ? letters : label;
  } catch {
    return label;
  }
}

/** "bücher.example" for "xn--bcher-kva.example". A name that could pass for another stays in punycode. */
export const readableHost = (host: string): string =>
  host.includes('xn--') ? host.split('.').map(readableLabel).join('.') : host;
