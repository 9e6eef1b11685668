/** Copies that are wanted without being asked for one by one: the newest of Read later, and what a rule covers. */
export const STANDING_COPIES = `
  CREATE TABLE standing_copies (
    bookmark_id INTEGER PRIMARY KEY,
    url TEXT NOT NULL,
    in_queue INTEGER NOT NULL,
    by_rule INTEGER NOT NULL,
    -- It does not wait for Wi-Fi.
    urgent INTEGER NOT NULL,
    -- When to fetch it. Null once that is done or given up, and for another user's bookmark.
    due INTEGER,
    failures INTEGER NOT NULL DEFAULT 0,
    problem TEXT,
    -- The page, fetched as the app left the screen, until a copy has been made of it.
    page_url TEXT,
    page_html TEXT
  );
  CREATE INDEX standing_copies_due ON standing_copies (due) WHERE due IS NOT NULL;
  CREATE INDEX standing_copies_in_queue ON standing_copies (bookmark_id) WHERE in_queue;

  -- Links that the user saved, typed or asked for on this phone, and which are therefore fetched in a share too.
  CREATE TABLE chosen_links (bookmark_id INTEGER PRIMARY KEY, url TEXT NOT NULL);
  CREATE TRIGGER link_chosen AFTER INSERT ON outbox
  WHEN new.kind IN ('createBookmark', 'updateBookmark') AND NOT new.bulk BEGIN
    INSERT INTO chosen_links
    SELECT new.target, url FROM (SELECT coalesce(new.op ->> '$.content.url', new.op ->> '$.url.to') AS url)
    WHERE url NOTNULL ON CONFLICT DO UPDATE SET url = excluded.url;
  END;

  -- 0 for the first downloads of a rule, whose copies are kept only while the rule covers them.
  ALTER TABLE article_downloads ADD COLUMN keeps INTEGER NOT NULL DEFAULT 1;

  -- The Reader's view that it was last read in, if any.
  ALTER TABLE articles ADD COLUMN last_view TEXT CHECK (last_view IN ('page', 'article'))`;
