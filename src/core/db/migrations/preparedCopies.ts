/** Copies are made ready to show and search once, in the sandbox. Those that exist are marked for it. */
export const PREPARED_COPIES = `
  -- The bookmark's link when the copy was made. It is the bookmark's copy only while that names the same page.
  ALTER TABLE articles ADD COLUMN url TEXT NOT NULL DEFAULT '';
  UPDATE articles SET url = coalesce((SELECT url FROM article_bodies b WHERE b.bookmark_id = articles.bookmark_id), '');
  ALTER TABLE article_bodies DROP COLUMN url;

  -- Until it is 'ready', a copy's HTML is not sanitised, its words are not indexed and its minutes are unknown.
  DROP INDEX articles_to_index;
  ALTER TABLE articles DROP COLUMN indexed;
  ALTER TABLE articles ADD COLUMN state TEXT NOT NULL DEFAULT 'raw' CHECK (state IN ('raw', 'ready', 'givenUp'));
  CREATE INDEX articles_to_prepare ON articles (bookmark_id) WHERE state = 'raw';
  CREATE INDEX articles_kept ON articles (bookmark_id) WHERE kept;

  ALTER TABLE articles ADD COLUMN minutes INTEGER;
  ALTER TABLE articles ADD COLUMN direction TEXT NOT NULL DEFAULT 'ltr';
  -- It reads like a cookie notice, paywall or sign-in page.
  ALTER TABLE articles ADD COLUMN doubtful INTEGER NOT NULL DEFAULT 0;

  -- Archives of bookmarks that have a copy already, until the two have been compared.
  CREATE TABLE rival_archives (bookmark_id INTEGER PRIMARY KEY, url TEXT NOT NULL, html TEXT NOT NULL);

  -- Pages that took too long to copy. Only "Keep offline" tries one again.
  CREATE TABLE slow_pages (bookmark_id INTEGER PRIMARY KEY, url TEXT NOT NULL);

  CREATE TRIGGER copy_follows_merge INSTEAD OF INSERT ON merged_bookmarks
  WHEN EXISTS (SELECT 1 FROM articles WHERE bookmark_id = new.gone_id) BEGIN
    DELETE FROM articles WHERE bookmark_id = new.kept_id AND source = 'server' AND NOT kept
      AND (SELECT source FROM articles WHERE bookmark_id = new.gone_id) = 'page';
    INSERT INTO article_pictures SELECT new.kept_id, url, data_url FROM article_pictures
    WHERE bookmark_id = new.gone_id AND NOT EXISTS (SELECT 1 FROM articles WHERE bookmark_id = new.kept_id);
    INSERT OR IGNORE INTO article_bodies SELECT new.kept_id, title, byline, language, html FROM article_bodies
    WHERE bookmark_id = new.gone_id;
    INSERT INTO articles (bookmark_id, url, source, kept, bytes, used, direction, doubtful)
    SELECT new.kept_id, iif(url = (SELECT url FROM bookmarks WHERE id = new.gone_id),
        coalesce((SELECT url FROM bookmarks WHERE id = new.kept_id), url), url),
      source, kept, bytes, used, direction, doubtful
    FROM articles WHERE bookmark_id = new.gone_id
    ON CONFLICT DO UPDATE SET kept = kept OR excluded.kept;
  END`;
