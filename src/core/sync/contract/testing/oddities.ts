// What an HTML parser, a URL parser, a query string or PHP might read as something else.
import { link } from './suite';

export const ODD_TEXTS = [
  '<b>"Käse" & 日本語 🍞</b>',
  "it's &amp; &#65; &copy &nbsp; &{x}; &",
  '<!-- open',
  '</A></DD></DL><H3>x</H3>',
  '<meta charset="latin1"> é',
  '<![CDATA[x]]> <?php ?>',
  'one\ntwo\r\nthree\rfour\tfive',
  'two  spaces\u00a0and\u2028a\u200bbreak',
  'a\u007f\u0080\u0085\u009fb',
  'a\ufeff\ufffd\ufdd0\u{1fffe}\u{10ffff}b',
  'e\u0301 שלום \u202e👩‍👩‍👧',
  'back\\slash %41 a+b $1',
  '--tassel-upload--',
  '007',
  '1e3',
  'null',
];

/** Each is spelled as a browser would. */
export const ODD_LINKS = [
  ...['a+b?c=d+e%20f', '?a=1&copy=2&amp;b', '%c3%a4%C3%A4', '100%', '%00%ff', "it's(1);[2]", 'a?', 'b#', 'a//b'].map(
    link,
  ),
  ...['a|b?c|d#e|f', '?a^b#c^d', 'a%5Eb', '?`{a}\\b', '?'.padEnd(4076, 'A_=%/&')].map(link),
  'https://xn--bcher-kva.example/',
  'https://under_score.example:8443/',
  'https://example.org./',
  'http://192.0.2.1/',
  'http://[2001:db8::1]/',
];
