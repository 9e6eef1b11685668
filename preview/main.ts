import { generateLibrary } from '../stand-in';
import { parseOptions, USAGE, type Options } from './options';
import { startPreview } from './server';

const LIBRARY_SEED = 1;

function stop(status: number, message: string): never {
  console.error(message);
  process.exit(status);
}

function readOptions(): Options {
  try {
    return parseOptions(process.argv.slice(2));
  } catch (error) {
    return stop(2, `${(error as Error).message}\n\n${USAGE}`);
  }
}

/** `prepare` runs once the flags are known to be good. */
export async function main(prepare?: () => Promise<void>): Promise<void> {
  const { help, port, bookmarks, server } = readOptions();
  if (help) return console.log(USAGE);
  try {
    await prepare?.();
    const library = bookmarks === undefined ? undefined : generateLibrary(bookmarks, LIBRARY_SEED);
    const { origin } = await startPreview({ port, server, library, partner: true, icons: true, keepsLog: false });
    console.log(origin);
    console.error(`Open that address and press Connect to use ${server ?? 'the stand-in Nextcloud'}. Ctrl+C stops.`);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    stop(1, code === 'EADDRINUSE' ? `Port ${port} is in use. Choose another with --port.` : message);
  }
}
