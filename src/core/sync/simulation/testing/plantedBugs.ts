/** Each replaces one piece of the engine's source, under `src/core`. The simulation must catch them all. */
export const PLANTED_BUGS: Record<string, [file: string, sound: string, broken: string]> = {
  'a pull ignores what a push has just written': ['sync/pull/download.ts', '!written.has(id)', 'true'],
  'a pull ignores a renamed tag or deleted folder that overtook it': [
    'mirror/fence.ts',
    'throw new Overtaken()',
    'return new Set()',
  ],
  'an op is not marked before it is sent': ['outbox/writes.ts', 'SET attempted = 1', 'SET attempted = 0'],
  'replaced text gets no notice': ['sync/push/merge.ts', '&& !isPlaceholder', '&& false'],
  'an edit is applied to the last known row': [
    'sync/push/updateBookmark.ts',
    'changes.tags = sendableTags(merged.tags)',
    'changes.tags = sendableTags(applyUpdate((await lastKnown(attempt))!, op).tags)',
  ],
  'a save does not look in the trash': [
    'sync/push/saveBookmark.ts',
    'findInTrash(attempt, op.content.url)',
    'Promise.resolve([])',
  ],
  'a folder is not looked up before it is made': [
    'sync/push/folders.ts',
    'await namesake(attempt, parent, title)',
    'null',
  ],
  'a restored bookmark is purged': [
    'sync/push/deleteBookmark.ts',
    'if (!trashed) {',
    'if (!trashed) { await destroyBookmark(server, known.remoteId);',
  ],
  'an import overwrites known links': ['sync/push/importLinks.ts', 'known.has(op.content.url) ||', ''],
  'ops on one bookmark overtake each other': ['library/waiting.ts', '[onTarget.get(target), ', '['],
  'an outage costs attempts': ['sync/push/sendOp.ts', 'await view.tree();', ''],
  'one blocked write stops all sending': ['sync/push/sendOp.ts', 'MAYBE_ONE_REQUEST.includes(error.kind)', 'false'],
  'a correction waits behind the refused text': ['library/edits/corrections.ts', 'await targetsToCorrect(tx)', '[]'],
  'a tag op needs the tag counts': ['sync/push/tags.ts', 'optional(tagCounts(server))', 'tagCounts(server)'],
  'a failing summary stops the pull': ['sync/pull/compare.ts', 'optional(contentsWithShares(', '(contentsWithShares('],
  'pages never shrink': ['nextcloud/pager.ts', '!isOverload(error) ||', 'true ||'],
  'numbers must be numbers': ['nextcloud/replies.ts', 'v.transform(Number)', 'v.transform(String)'],
  'an unreadable row goes uncounted': [
    'sync/pull/download.ts',
    'noteUnreadable(tx, unreadable,',
    'noteUnreadable(tx, [],',
  ],
  'any hash counts as unchanged': ['sync/pull/hash.ts', 'current === last.vouched', 'last.vouched !== null'],
  'the hash is trusted for ever': ['sync/pull/puller.ts', '|| isOlderThan(run, last.thoroughAt, HOUR_MS)', ''],
};
