const ASCII = Array.from({ length: 127 }, (_, index) => String.fromCharCode(index + 1)).join('');

/** Only a line break ends a token: this tokenizer takes all that is not ASCII as part of one anyway. */
const BY_LINE = `tokenize = "ascii tokenchars '${ASCII.replace('\n', '').replace(/['"]/g, '$&$&')}'"`;

const index = (name: string, detail: string): string => `
  CREATE VIRTUAL TABLE ${name} USING fts5 (text, content = '', contentless_delete = 1, detail = ${detail}, ${BY_LINE});
  INSERT INTO ${name} (${name}, rank) VALUES ('pgsz', 3960), ('hashsize', 8000000), ('deletemerge', 30);`;

/**
 * Indexes text by pairs of characters, not by threes. As after `searchIndexes.ts`, the visible rows are left without
 * labels for `library/projection/rebuild.ts`, which runs once for both.
 */
export const LETTER_PAIRS = `
  PRAGMA secure_delete = FAST;
  DROP TABLE search;
  DROP TABLE short_search;
  PRAGMA secure_delete = ON;
  ${index('letter_pairs', 'full')}
  ${index('letters', 'none')}

  INSERT INTO words (words) VALUES ('delete-all');
  INSERT INTO labels (labels) VALUES ('delete-all');
  DELETE FROM label_counts;
  DELETE FROM sites;
  DELETE FROM vocabulary;
  DELETE FROM duplicated_links;
  UPDATE bookmarks SET labels = '[]' WHERE labels <> '[]';

  INSERT OR IGNORE INTO stale_bookmarks SELECT id, -id FROM bookmarks;
  INSERT OR REPLACE INTO named_values SELECT 'rebuilding', count(*) FROM stale_bookmarks`;
