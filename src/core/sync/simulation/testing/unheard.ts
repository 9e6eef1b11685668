import { folderName, linkName, type Snapshot } from './snapshot';

interface Made {
  phone: string;
  id: string;
  name: string;
  address: string;
  heard: boolean;
}

/** All that a phone could find again by its URL, or by its parent and title. */
const addressesIn = ({ live, trashed, folders }: Snapshot) =>
  new Map<string, { name: string; address: string }>([
    ...[...live, ...trashed].map(([id, { url }]) => [`link ${id}`, { name: linkName(url), address: url }]),
    ...[...folders].map(([id, f]) => [
      `folder ${id}`,
      { name: folderName(f.title), address: `${f.parent}/${f.title}` },
    ]),
  ]);

/**
 * The server has no request ids. If a phone never learns the id of what it made, and someone else renames or moves
 * that before the phone tries again, no client can recognise it, and it is made a second time.
 */
export class Unheard {
  readonly madeTwice = new Set<string>();
  private made: Made[] = [];

  observe(phone: string, before: Snapshot, after: Snapshot, replyLost: boolean): void {
    const old = addressesIn(before);
    for (const [id, { name, address }] of addressesIn(after)) {
      if (old.has(id)) continue;
      const earlier = this.made.filter((made) => made.phone === phone && made.name === name && !made.heard);
      if (earlier.some((made) => old.get(made.id)?.address !== made.address)) this.madeTwice.add(name);
      // Until a second write has filled a bare link in, the phone knows it by its URL alone.
      const isBare = after.live.get(Number(id.split('link ')[1]))?.title === '';
      this.made.push({ phone, id, name, address, heard: !replyLost && !isBare });
    }
  }

  /** After a crash or a full disk, any reply of that sync may not have been stored. */
  syncEnded(phone: string, wasHarmed: boolean): void {
    if (wasHarmed) for (const made of this.made) made.heard &&= made.phone !== phone;
    this.made = this.made.filter((made) => !made.heard);
  }
}
