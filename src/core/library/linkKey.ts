import MurmurHash3 from 'imurmurhash';
import { duplicateKey } from '@/core/links/duplicateKey';

const SCHEME_AND_WWW = /^http(s?):\/\/(www\.(?=[^/.]+\.))?/;

export interface LinkKey {
  /** Also equal for twins, which differ in `www.` or in http and https. A hash, since addresses are long. */
  link: number;
  /** Which of the four twins it is. Bookmarks are one link by the duplicate rule when both numbers are equal. */
  variant: number;
}

export function linkKey(url: string): LinkKey {
  const key = duplicateKey(url);
  const [start = '', secure, www] = SCHEME_AND_WWW.exec(key) ?? [];
  const rest = start ? `//${key.slice(start.length)}` : ` ${key}`;
  // 53 bits, which JavaScript holds exactly: two of 100,000 links collide in fewer than one library in a million.
  const link = MurmurHash3(rest, 1).result() * 2 ** 21 + (MurmurHash3(rest, 2).result() >>> 11);
  return { link, variant: (secure ? 1 : 0) + (www ? 2 : 0) };
}
