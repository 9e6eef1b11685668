/** Released, so it never changes: not even a comment. */
export const FORMAT_1 = `CREATE TABLE named_values (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE server_bookmarks (
    id INTEGER PRIMARY KEY,
    remote_id INTEGER UNIQUE,
    -- A row that is gone from the server stays while ops wait on it, so that an edit can bring it back.
    state TEXT NOT NULL CHECK (state IN ('alive', 'trashed', 'gone')),
    owner TEXT NOT NULL,
    url TEXT NOT NULL,
    title TEXT NOT NULL,
    description TEXT NOT NULL,
    tags TEXT NOT NULL,
    -- Local folder ids: where it is or, when it is not alive, where it last was.
    folders TEXT NOT NULL,
    added INTEGER NOT NULL,
    modified INTEGER NOT NULL,
    broken INTEGER NOT NULL,
    -- A listing lacked it. It stays alive and visible until its absence is confirmed another way.
    missing INTEGER NOT NULL DEFAULT 0
  );

  -- Rows outlive their folder, so that what was bound for one can find the nearest surviving parent.
  CREATE TABLE server_folders (
    id INTEGER PRIMARY KEY,
    remote_id INTEGER UNIQUE,
    state TEXT NOT NULL CHECK (state IN ('alive', 'trashed', 'gone')),
    owner TEXT NOT NULL,
    title TEXT NOT NULL,
    parent_id INTEGER NOT NULL,
    access TEXT NOT NULL CHECK (access IN ('own', 'sharedWritable', 'sharedReadOnly'))
  );

  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    -- A local bookmark or folder id; the two never collide. Null for ops on a tag.
    target INTEGER,
    op TEXT NOT NULL,
    created INTEGER NOT NULL,
    -- Part of an import or a bulk change, which single edits overtake.
    bulk INTEGER NOT NULL,
    -- Set before the first write is sent. From then on the op never changes.
    attempted INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    retry_at INTEGER,
    -- Parked ops wait for the user to retry or discard them.
    parked INTEGER NOT NULL DEFAULT 0,
    problem TEXT
  );
  CREATE INDEX outbox_by_target ON outbox (target);
  CREATE INDEX outbox_by_kind ON outbox (kind);
  CREATE INDEX outbox_by_turn ON outbox (parked, bulk);

  -- The inverse of the last change that can be undone, with the op that each row reverses.
  CREATE TABLE undo (reverses INTEGER, target INTEGER, op TEXT NOT NULL);

  CREATE TABLE notices (id INTEGER PRIMARY KEY, bookmark_id INTEGER, notice TEXT NOT NULL);
  CREATE INDEX notices_by_bookmark ON notices (bookmark_id);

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


  -- What this phone has changed on the server, in order. See serverState/fence.ts.
  CREATE TABLE own_writes (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL CHECK (kind IN ('bookmark', 'folder', 'many')),
    remote_id INTEGER NOT NULL,
    UNIQUE (kind, remote_id)
  );

  CREATE INDEX server_bookmarks_missing ON server_bookmarks (id) WHERE missing;
  CREATE INDEX server_bookmarks_adrift ON server_bookmarks (url) WHERE state <> 'alive' OR remote_id IS NULL;
  CREATE INDEX outbox_by_retry ON outbox (retry_at) WHERE retry_at IS NOT NULL;
  CREATE INDEX outbox_by_url ON outbox (op ->> '$.content.url') WHERE kind IN ('createBookmark', 'restoreBookmark');


  -- Small rows, so that cards, totals and eviction never read an article's text.
  CREATE TABLE articles (
    bookmark_id INTEGER PRIMARY KEY,
    source TEXT NOT NULL CHECK (source IN ('server', 'page')),
    kept INTEGER NOT NULL DEFAULT 0,
    bytes INTEGER NOT NULL,
    -- When it was last saved from its page or read; 0 for an archive that nobody has opened.
    used INTEGER NOT NULL DEFAULT 0,
    position REAL NOT NULL DEFAULT 0,
    indexed INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX articles_to_index ON articles (bookmark_id) WHERE NOT indexed;

  CREATE TABLE article_bodies (
    bookmark_id INTEGER PRIMARY KEY,
    -- The bookmark's link when the copy was made.
    url TEXT NOT NULL,
    title TEXT NOT NULL DEFAULT '',
    byline TEXT NOT NULL DEFAULT '',
    language TEXT NOT NULL DEFAULT '',
    -- Not to be trusted: it is sanitised each time that it is shown.
    html TEXT NOT NULL
  );

  CREATE TABLE article_pictures (
    bookmark_id INTEGER NOT NULL,
    url TEXT NOT NULL,
    data_url TEXT NOT NULL,
    UNIQUE (bookmark_id, url)
  );

  -- Words rather than the trigrams of the list's search, whose index is several times the size of its text.
  CREATE VIRTUAL TABLE article_words USING fts5(
    words, content = '', contentless_delete = 1, tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M*'"
  );

  CREATE TRIGGER article_removed AFTER DELETE ON articles BEGIN
    DELETE FROM article_bodies WHERE bookmark_id = old.bookmark_id;
    DELETE FROM article_pictures WHERE bookmark_id = old.bookmark_id;
    DELETE FROM article_words WHERE rowid = old.bookmark_id;
  END;

  -- The server's archives that have been dealt with, so that a pull neither rewrites one nor undoes "Clear".
  CREATE TABLE seen_archives (bookmark_id INTEGER PRIMARY KEY, fingerprint INTEGER NOT NULL);

  -- Finished rows stay until the next request, to give the progress its total.
  CREATE TABLE article_downloads (
    bookmark_id INTEGER PRIMARY KEY,
    bulk INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'saved', 'failed')),
    problem TEXT
  );
  CREATE INDEX article_downloads_by_turn ON article_downloads (state, bulk);

CREATE TABLE site_icons (site TEXT PRIMARY KEY, fetched INTEGER NOT NULL, data_uri TEXT);`;
