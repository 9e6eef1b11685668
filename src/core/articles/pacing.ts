import type { DownloadStatus } from './api';
import type { Context } from './context';
import { articleSettings } from './settings';
import { roomLeft, type Counting } from './space';

// What holds for the pages that the user asks for, and for those that are fetched unasked.

export const PAGES_AT_ONCE = 3;

export async function obstacleTo(
  { db, network }: Context,
  { bulk, counting }: { bulk: boolean; counting: Counting },
): Promise<DownloadStatus['waitingFor']> {
  const { online, metered } = await network.current();
  if (!online) return 'network';
  if (bulk && metered && (await db.read(articleSettings.get)).wifiOnly) return 'wifi';
  return (await db.read((reader) => roomLeft(reader, counting))) > 0 ? null : 'space';
}
