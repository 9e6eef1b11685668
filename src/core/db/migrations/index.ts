import { FORMAT_1 } from './format1';
import { HELD_NOTICES } from './heldNotices';
import { IMAGES } from './images';
import { HIGHLIGHTS } from './highlights';
import { LETTER_PAIRS } from './letterPairs';
import { READING } from './reading';
import { SERVER_FACTS } from './serverFacts';
import { SEARCH_INDEXES } from './searchIndexes';
import { PREPARED_COPIES } from './preparedCopies';
import { STANDING_COPIES } from './standingCopies';
import { WAITS } from './waits';

/** Script N takes the database from format N to format N + 1. Each stands alone, and imports no live code. */
export const MIGRATIONS: readonly string[] = [
  FORMAT_1,
  READING,
  HELD_NOTICES,
  SERVER_FACTS,
  SEARCH_INDEXES,
  PREPARED_COPIES,
  IMAGES,
  STANDING_COPIES,
  HIGHLIGHTS,
  WAITS,
  LETTER_PAIRS,
];
