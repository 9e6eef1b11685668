/** Holds for a row `b` of server_bookmarks that the server's lists should have. Those in a trashed folder wait for its return. */
export const IS_LISTED = `b.state = 'alive' AND EXISTS (
  SELECT 1 FROM json_each(b.folders) WHERE value NOT IN (SELECT id FROM server_folders WHERE state = 'trashed'))`;
