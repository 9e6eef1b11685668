export const SYNC_SCHEMA = `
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
`;
