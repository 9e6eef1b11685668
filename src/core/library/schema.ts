import { VISIBLE_SCHEMA } from './projection/schema';

/** The server's last known state. Only sync writes it. Ids are local; `remote_id` is the server's. */
const SERVER_STATE = `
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
`;

const OUTBOX = `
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
`;

export const LIBRARY_SCHEMA = SERVER_STATE + OUTBOX + VISIBLE_SCHEMA;
