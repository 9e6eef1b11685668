import type { Sync } from '../../../core';

/** When the last sync had finished, at the moment that the user put off a download. */
const postponed = new WeakMap<Sync, number | null>();

export function answerQuestion(sync: Sync, yes: boolean): void {
  const { question, lastSyncAt } = sync.status();
  if (question?.kind === 'meteredDownload' && !yes) postponed.set(sync, lastSyncAt);
  void sync.answer(yes);
}

/** Sync then counts as idle, though the library is not up to date. */
export function waitsForWifi(sync: Sync): boolean {
  const { question, lastSyncAt } = sync.status();
  return question?.kind === 'meteredDownload' || postponed.get(sync) === lastSyncAt;
}
