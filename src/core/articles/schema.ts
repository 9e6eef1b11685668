export const ARTICLES_SCHEMA = `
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
`;
