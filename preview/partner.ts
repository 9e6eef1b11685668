import type { Nextcloud } from '../stand-in';

const PARTNER = 'partner';

const LINKS = [
  [
    'Walks',
    'https://en.wikipedia.org/wiki/West_Highland_Way',
    'West Highland Way',
    'Seven days, south to north.',
    ['hiking'],
  ],
  ['Walks', 'https://www.openstreetmap.org/', 'OpenStreetMap', '', ['hiking', 'maps']],
  ['Music', 'https://imslp.org/', 'IMSLP: free sheet music', 'The duets are under Telemann.', ['scores']],
  ['Music', 'https://musescore.org/en', 'MuseScore', '', ['scores', 'software']],
  [null, 'https://www.gutenberg.org/', 'Project Gutenberg', '', ['books']],
] as const;

/** A second user with a few bookmarks, for trying several accounts and sharing. */
export function addPartner(nextcloud: Nextcloud): void {
  const web = nextcloud.addUser(PARTNER);
  nextcloud.logins.otherUsers.push(PARTNER);
  const folderIds = { Walks: web.addFolder('Walks'), Music: web.addFolder('Music') };
  for (const [folder, url, title, description, tags] of LINKS) {
    web.add({ url, title, description, tags: [...tags], folders: folder ? [folderIds[folder]] : [] });
  }
}
