/** Keeps the rows that could not be read or have left, and what the server can do. The next pull asks about its trash again. */
export const SERVER_FACTS = `
  CREATE TABLE server_unreadable (remote_id INTEGER PRIMARY KEY, url TEXT);

  -- Bookmarks that have left the server's list and may be in its trash, with the local ids that they get back.
  CREATE TABLE server_departed (remote_id INTEGER PRIMARY KEY, added INTEGER NOT NULL, id INTEGER NOT NULL UNIQUE);

  UPDATE named_values SET name = 'mirror.abilities',
    json = json_object('trash', json(json), 'listsTrashedFolders', json(json), 'learnedAt', 0)
  WHERE name = 'pull.hasTrash';`;
