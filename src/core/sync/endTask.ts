import type { Database } from '@/core/db/database';

/** Resolves in a later JavaScript task. It asks the database, since Android holds timers while the app is in the background. */
export const endTask = (db: Database): Promise<unknown> => db.read((reader) => reader.all('SELECT 1'));
