import { ARTICLES_SCHEMA } from '../articles/schema';
import { ICONS_SCHEMA } from '../icons/schema';
import { LIBRARY_SCHEMA } from '../library/schema';
import { SYNC_SCHEMA } from '../sync/schema';
import { VALUES_SCHEMA } from './values';

/** Script N takes the database from format N to format N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [
  [VALUES_SCHEMA, LIBRARY_SCHEMA, SYNC_SCHEMA, ARTICLES_SCHEMA, ICONS_SCHEMA].join('\n'),
];
