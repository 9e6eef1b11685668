import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { faults, startStandIn } from '.';
import { recordingFile, replay, SHARED, type Script } from './testing/replay';

const isPresent = existsSync(SHARED);

if (!isPresent) test.skip('the real server’s recordings (../shared/nextcloud is absent)');

const set = (switches) => (nextcloud) => Object.assign(nextcloud.switches, switches);
const family = (...members) => ({ 0: (nextcloud) => nextcloud.addGroup('family', members) });
const locked = (nextcloud) => nextcloud.intercept(faults.fileLocked, { times: 1 });
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const always = () => true;

/** Left out: `webdav-race-create`, as the stand-in acts on one request at a time, and `login-flow-subpath`, which is a proxy's doing. */
const SCRIPTS: Record<string, Script> = {
  'addon-disabled': { options: { addOn: false } },
  // The stand-in throttles a missing id as later releases do, which is stricter.
  'bookmarks-15.2.1': { options: { release: '15.2' }, penalties: false },
  'bookmarks-16.1.3': { options: { release: '16.1.3' } },
  // Another hash function.
  'childorder-hash-count': { skip: [13] },
  click: {},
  // A ticket as the credential, and a wrong password within a session.
  'cookies-and-ticket': { skip: [8, 10, 14], penalties: false },
  'cookies-sign-out': {},
  'images-and-settings': {},
  // The export.
  'import-export': { skip: [3] },
  lock: {},
  // The browser's own steps.
  'login-flow': { skip: range(2, 8), before: { 9: (nextcloud) => nextcloud.logins.approve('alice') } },
  maintenance: { options: { maintenance: true } },
  'missing-id-throttling': {},
  'public-link': {},
  'public-link-throttling': {},
  'repeated-401-throttling': {},
  'share-bad-participant': {},
  'share-copy-in': {},
  'share-copy-out': {},
  // These two skip the Files app's search for people, which Tassel does not use.
  'share-disabled': {
    skip: [12],
    before: { 5: set({ publicLinks: false }), 8: set({ publicLinks: true, sharing: false }) },
  },
  'share-find-people': {
    skip: range(0, 4),
    before: {
      0(nextcloud) {
        nextcloud.addUser('bob', 'bob', { displayName: 'Bob Baker', email: 'bob@example.org' });
        nextcloud.addGroup('family', ['bob']);
      },
    },
  },
  'share-inside-share': {},
  'share-leave': {},
  'share-manage': { before: family('alice', 'carol') },
  'share-nested': {},
  'share-read-only': {},
  'share-reshare': {},
  'share-tags': {},
  'share-two': {},
  'share-undelete-and-rename': {},
  'share-user-and-group': { before: family('alice', 'bob') },
  'share-writable': {},
  'shared-click-and-image': {},
  'sign-out': {},
  'stale-caches': {},
  'status-and-capabilities': {},
  'trash-empty': {},
  'url-forms': {},
  'user-disabled': { before: { 1: (nextcloud) => nextcloud.accounts.disabled.add('alice') } },
  'webdav-etag-forms': { options: { compressesFiles: true }, waits: always },
  'webdav-files': { waits: always },
  'webdav-login-and-limits': {
    before: {
      0(nextcloud) {
        nextcloud.addUser('alice', 'APP_PASSWORD_NO_FILES', { email: 'alice@example.org' });
        nextcloud.accounts.issue('alice', { loginName: 'alice@example.org', password: 'APP_PASSWORD_BY_EMAIL' });
      },
      6: set({ fileAccess: false }),
      13: set({ fileAccess: true, quotaBytes: 0 }),
      17: set({ quotaBytes: 10 }),
    },
  },
  'webdav-names': {},
  // Races over files that were made before the recording began.
  'webdav-race': { skip: range(1, 9), before: { 11: locked, 16: locked, 17: locked } },
  'webdav-read-during-write': { before: { 3: locked, 4: locked } },
  'webdav-same-second': { waits: (step) => step === 5 },
  // The lists of versions, trashed files and activity.
  'webdav-side-effects': { skip: [4, 9, 10], waits: always },
  // With no credentials at all, the real server fails in another way on each route.
  'wrong-password': { skip: [3, 5, 7, 9], penalties: false },
};

describe.runIf(isPresent)('answers as the real server was recorded to', () => {
  const listed = (list) => (isPresent ? readFileSync(`${SHARED}${list}.txt`, 'utf8').trim().split('\n') : []);
  const withOneUser = [...listed('replayable'), ...listed('replayable-trash-and-tags')];

  test.for([...withOneUser, 'lastmodified', 'click-and-favicon'])('%s, over HTTP', async (name) => {
    const standIn = await startStandIn();
    onTestFinished(standIn.close);

    const args = [`${SHARED}replay.mjs`, standIn.url, 'demo:demo', recordingFile(name)];
    const { stdout } = await promisify(execFile)(process.execPath, args).catch((failure) => failure);

    expect(stdout).toMatch(/^[^\n]*: (\d+) of \1 answers match\n$/);
  });

  test.for(Object.keys(SCRIPTS))('%s', (name) => {
    for (const { label, real, here } of replay(name, SCRIPTS[name]).answers) expect.soft(here, label).toEqual(real);
  });

  test('a deleted file goes to the trash bin unless the request skips it', () => {
    const { nextcloud } = replay('webdav-side-effects', SCRIPTS['webdav-side-effects']);
    expect(nextcloud.files('alice').trash).toEqual(['.tassel/.a.json']);
  });
});
