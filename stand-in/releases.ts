/** The releases of Bookmarks that the stand-in can play: 15.2.1, 16.1.3 and 16.2.6. Every Nextcloud before 32 runs 15 or less. */
export const RELEASES = ['15.2', '16.1.3', '16.2'] as const;

export type Release = (typeof RELEASES)[number];

export const isBefore = (release: Release, other: Release): boolean =>
  RELEASES.indexOf(release) < RELEASES.indexOf(other);
