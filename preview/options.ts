import { parseArgs } from 'node:util';

const DEFAULT_PORT = 4747;
const MAX_BOOKMARKS = 100_000;

export const USAGE = `Shows Tassel in a browser, with a stand-in for Nextcloud.

  --port N        Where to listen (default ${DEFAULT_PORT}; 0 takes any free port)
  --bookmarks N   A generated library of that size, 0 to ${MAX_BOOKMARKS}, instead of the sample one
  --server URL    Use this real Nextcloud instead of the stand-in
  --help          Show this text`;

export interface Options {
  help: boolean;
  port: number;
  bookmarks?: number;
  server?: string;
}

function wholeNumber(flag: string, text: string, largest: number): number {
  const digits = text.trim().replace(/[,_](?=\d{3}(?!\d))/g, '');
  if (/^\d+$/.test(digits) && Number(digits) <= largest) return Number(digits);
  throw new Error(`--${flag} takes a whole number from 0 to ${largest}, not "${text}".`);
}

function serverAddress(text: string): string {
  const address = text.includes('://') ? text.trim() : `https://${text.trim()}`;
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (!url || !/^https?:$/.test(url.protocol))
    throw new Error(`--server takes an http or https address, not "${text}".`);
  if (url.username || url.password)
    throw new Error('--server takes an address without a login. You sign in from the app.');
  return url.origin + url.pathname.replace(/\/index\.php(\/.*)?$|\/+$/, '');
}

export function parseOptions(args: string[]): Options {
  const text = { type: 'string' } as const;
  const help = { type: 'boolean', short: 'h', default: false } as const;
  const { values } = parseArgs({ args, options: { port: text, bookmarks: text, server: text, help } });
  if (values.server !== undefined && values.bookmarks !== undefined) {
    throw new Error('--bookmarks fills the stand-in, so it cannot be used with --server.');
  }
  return {
    help: values.help,
    port: values.port === undefined ? DEFAULT_PORT : wholeNumber('port', values.port, 65_535),
    bookmarks: values.bookmarks === undefined ? undefined : wholeNumber('bookmarks', values.bookmarks, MAX_BOOKMARKS),
    server: values.server === undefined ? undefined : serverAddress(values.server),
  };
}
