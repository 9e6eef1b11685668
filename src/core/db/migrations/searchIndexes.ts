const CONTENTLESS = "content = '', contentless_delete = 1";

/** A leaf that fits an encrypted page is one read, not two. Merging eight at a time rewrites the index less often. */
const index = (name: string, options: string): string => `
  CREATE VIRTUAL TABLE ${name} USING fts5 (text, ${CONTENTLESS}, ${options});
  INSERT INTO ${name} (${name}, rank) VALUES ('pgsz', 3960), ('automerge', 8), ('hashsize', 8000000), ('deletemerge', 30);`;

/**
 * Keys every index by the bookmark's id, which halves their size. The visible rows stay, for the scripts that follow,
 * but have no labels until `library/projection/rebuild.ts` has indexed them.
 */
export const SEARCH_INDEXES = `
  -- SQLCipher would overwrite each freed page, and so need as much free space again as the file takes.
  PRAGMA secure_delete = FAST;
  DROP TABLE search_trigrams;
  DROP TABLE search;
  DROP TABLE labels;
  DROP TABLE unindexed;
  DROP TABLE label_counts;
  DROP TABLE duplicated_keys;

  CREATE TABLE former_bookmarks AS
  SELECT id, added, modified, broken, read_only, owner, site, title_key, tags, folders, url, title, description FROM bookmarks;
  DROP TABLE bookmarks;
  CREATE TABLE bookmarks (
    id INTEGER PRIMARY KEY,
    added INTEGER NOT NULL,
    modified INTEGER NOT NULL,
    broken INTEGER NOT NULL,
    read_only INTEGER NOT NULL,
    -- Who shared it with the user; blank for the user's own.
    owner TEXT NOT NULL,
    site TEXT NOT NULL,
    title_key TEXT NOT NULL,
    tags TEXT NOT NULL,
    folders TEXT NOT NULL,
    url TEXT NOT NULL,
    title TEXT NOT NULL,
    description TEXT NOT NULL,
    labels TEXT NOT NULL,
    -- See library/linkKey.ts.
    link INTEGER NOT NULL,
    variant INTEGER NOT NULL,
    age INTEGER AS (-added)
  );
  INSERT INTO bookmarks SELECT *, '[]', 0, 0 FROM former_bookmarks;
  DROP TABLE former_bookmarks;
  PRAGMA secure_delete = ON;
  CREATE INDEX bookmarks_by_modified ON bookmarks (modified);
  CREATE INDEX bookmarks_by_added ON bookmarks (added);
  CREATE INDEX bookmarks_by_title ON bookmarks (title_key);
  CREATE INDEX bookmarks_by_site ON bookmarks (site, age);
  CREATE INDEX bookmarks_by_link ON bookmarks (link, owner, read_only, variant);

  -- What each holds is told in library/projection/indexing.ts.
  ${index('search', "tokenize = 'trigram case_sensitive 1'")}
  ${index('short_search', "detail = none, tokenize = 'trigram case_sensitive 1'")}
  ${index('words', "detail = none, tokenize = 'ascii'")}
  ${index('labels', "detail = none, tokenize = 'ascii'")}

  -- A tag's label also has its name as written, and as search compares it.
  CREATE TABLE label_counts (label TEXT PRIMARY KEY, count INTEGER NOT NULL, name TEXT, folded TEXT) WITHOUT ROWID;
  CREATE TABLE sites (name TEXT PRIMARY KEY, count INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE vocabulary (
    length INTEGER,
    word TEXT,
    count INTEGER NOT NULL,
    letters INTEGER NOT NULL,
    PRIMARY KEY (length, word)
  ) WITHOUT ROWID;
  -- Links of which one owner has several editable bookmarks.
  CREATE TABLE duplicated_links (link INTEGER, owner TEXT, PRIMARY KEY (link, owner)) WITHOUT ROWID;

  INSERT OR REPLACE INTO stale_bookmarks SELECT id, -id FROM bookmarks;
  INSERT OR REPLACE INTO named_values SELECT 'rebuilding', count(*) FROM stale_bookmarks`;
