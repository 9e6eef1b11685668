/** What the user sees: the server's state with the outbox applied. Only this folder writes it. */
export const VISIBLE_SCHEMA = `
  CREATE TABLE bookmarks (
    id INTEGER PRIMARY KEY,
    -- Grows with the modified time. Search hits and labels are kept in this order, which is the list's.
    rank INTEGER NOT NULL UNIQUE,
    added INTEGER NOT NULL,
    modified INTEGER NOT NULL,
    broken INTEGER NOT NULL,
    read_only INTEGER NOT NULL,
    -- Who shared it with the user; blank for the user's own.
    owner TEXT NOT NULL,
    site TEXT NOT NULL,
    duplicate_key TEXT NOT NULL,
    title_key TEXT NOT NULL,
    tags TEXT NOT NULL,
    folders TEXT NOT NULL,
    labels TEXT NOT NULL,
    url TEXT NOT NULL,
    title TEXT NOT NULL,
    description TEXT NOT NULL,
    search_text TEXT NOT NULL,
    age INTEGER AS (-added)
  );
  CREATE INDEX bookmarks_by_added ON bookmarks (added);
  CREATE INDEX bookmarks_by_title ON bookmarks (title_key);
  CREATE INDEX bookmarks_by_site ON bookmarks (site, age);
  CREATE INDEX bookmarks_by_link ON bookmarks (duplicate_key);

  CREATE VIRTUAL TABLE search USING fts5 (
    search_text, content = '', columnsize = 0, tokenize = 'trigram case_sensitive 1'
  );
  -- A leaf that fits an encrypted page is one read, not two. Merging eight at a time rewrites the index less often.
  INSERT INTO search (search, rank) VALUES ('pgsz', 3960), ('automerge', 8), ('hashsize', 8000000);
  CREATE VIRTUAL TABLE search_trigrams USING fts5vocab (search, instance);

  CREATE TABLE labels (label TEXT, rank INTEGER, PRIMARY KEY (label, rank)) WITHOUT ROWID;
  -- Bookmarks that search and labels have yet to catch up with, and what those two still hold for each.
  -- With no key, a new row goes at the end and disturbs no other page.
  CREATE TABLE unindexed (id INTEGER NOT NULL, rank INTEGER, labels TEXT, search_text TEXT);

  CREATE TABLE label_counts (label TEXT PRIMARY KEY, name TEXT, count INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE duplicated_keys (duplicate_key TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE folders (
    id INTEGER PRIMARY KEY,
    title TEXT NOT NULL,
    title_key TEXT NOT NULL,
    parent_id INTEGER NOT NULL,
    access TEXT NOT NULL,
    owner TEXT NOT NULL,
    -- 'deleting' waits in the outbox; 'trashed' and 'gone' are the server's word.
    state TEXT NOT NULL CHECK (state IN ('alive', 'deleting', 'trashed', 'gone'))
  );

  CREATE TABLE trash (id INTEGER PRIMARY KEY, modified INTEGER NOT NULL, content TEXT NOT NULL);
  CREATE INDEX trash_by_modified ON trash (modified);

  -- Bookmarks whose visible row has yet to catch up with a bulk change.
  CREATE TABLE stale_bookmarks (id INTEGER PRIMARY KEY, rank INTEGER NOT NULL);
  CREATE INDEX stale_by_rank ON stale_bookmarks (rank);
`;
