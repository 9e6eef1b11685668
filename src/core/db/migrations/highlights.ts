/** Highlights, and what phones share of reading. `file` names a server file that holds a row as it is; null is unsent. */
export const HIGHLIGHTS = `
  CREATE TABLE highlights (
    id TEXT NOT NULL UNIQUE,
    -- See reading/entry.ts.
    entry TEXT NOT NULL,
    file TEXT,
    -- These four follow from the entry, and are null once it is deleted.
    link INTEGER,
    created INTEGER,
    at REAL,
    search_text TEXT,
    -- The bookmark that it follows, and the link that this had when last seen.
    bookmark_id INTEGER,
    bookmark_link INTEGER
  );
  CREATE INDEX highlights_by_file ON highlights (file);
  CREATE INDEX highlights_by_link ON highlights (link, bookmark_id, created, at, id);
  CREATE INDEX highlights_by_bookmark ON highlights (bookmark_id, bookmark_link, link);

  CREATE TRIGGER highlights_follow_merge INSTEAD OF INSERT ON merged_bookmarks BEGIN
    UPDATE highlights SET bookmark_id = new.kept_id WHERE bookmark_id = new.gone_id;
  END;

  CREATE TABLE shared_positions (link INTEGER NOT NULL UNIQUE, position REAL NOT NULL, updated INTEGER NOT NULL, file TEXT);
  CREATE INDEX shared_positions_by_file ON shared_positions (file);

  -- The server's files that this phone has read or written.
  CREATE TABLE reading_files (
    name TEXT NOT NULL UNIQUE,
    etag TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    problem TEXT CHECK (problem IN ('damaged', 'newer'))
  )`;
