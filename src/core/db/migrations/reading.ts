/** Moves reading positions out of the copies, which may be evicted. */
export const READING = `
  CREATE TABLE reading_positions (
    bookmark_id INTEGER PRIMARY KEY,
    -- How far down the user got, from 0 to 1.
    position REAL NOT NULL,
    updated INTEGER NOT NULL
  );
  INSERT INTO reading_positions SELECT bookmark_id, position, used FROM articles WHERE position > 0;
  ALTER TABLE articles DROP COLUMN position;

  -- Holds nothing. Each table that follows a bookmark through a merge has a trigger on it: see db/merges.ts.
  CREATE VIEW merged_bookmarks (gone_id, kept_id) AS SELECT 0, 0 WHERE false;

  CREATE TRIGGER position_follows_merge INSTEAD OF INSERT ON merged_bookmarks BEGIN
    INSERT INTO reading_positions SELECT new.kept_id, position, updated FROM reading_positions
    WHERE bookmark_id = new.gone_id
    ON CONFLICT DO UPDATE SET position = excluded.position, updated = excluded.updated WHERE excluded.updated > updated;
  END`;
