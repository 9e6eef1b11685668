/** An op holds the notices about its write until that is known to have happened. Failed ops can be found at once. */
export const HELD_NOTICES = `
  ALTER TABLE outbox ADD COLUMN notices TEXT NOT NULL DEFAULT '[]';
  CREATE INDEX outbox_stuck ON outbox (target) WHERE problem NOTNULL OR parked`;
