/** `data_uri` is null for a site of which the server has no icon. */
export const ICONS_SCHEMA = `CREATE TABLE site_icons (site TEXT PRIMARY KEY, fetched INTEGER NOT NULL, data_uri TEXT);`;
