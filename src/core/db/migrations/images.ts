/** Puts the pictures of pages and the icons of sites in one table. */
export const IMAGES = `
  CREATE TABLE images (
    -- A link's duplicate key, or "site:" and a site.
    subject TEXT PRIMARY KEY,
    -- Whom it was fetched for. It goes when that bookmark is deleted for ever.
    bookmark_id INTEGER NOT NULL,
    -- The address that a page gave for it, or blank if only the server was asked.
    address TEXT NOT NULL,
    tried INTEGER NOT NULL,
    -- For how long after that the server is not asked.
    good_for INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    -- Null records that there is none.
    data_uri TEXT
  );
  CREATE INDEX images_by_bookmark ON images (bookmark_id);
  CREATE INDEX images_by_worth ON images (address <> '', tried, bytes);

  CREATE TRIGGER images_follow_merge INSTEAD OF INSERT ON merged_bookmarks BEGIN
    UPDATE images SET bookmark_id = new.kept_id WHERE bookmark_id = new.gone_id;
  END;

  INSERT INTO images SELECT 'site:' || site, min(id), '', fetched, 7776000000, length(data_uri), data_uri
  FROM site_icons JOIN bookmarks USING (site) WHERE data_uri IS NOT NULL GROUP BY site;
  DROP TABLE site_icons`;
