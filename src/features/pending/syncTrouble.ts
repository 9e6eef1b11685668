import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { SyncStatus } from '@/core';
import { FAULT_TEXT } from '@/features/log/faultText';

const OUT_OF_REACH = msg`The server is out of reach. Tassel keeps trying.`;

const TROUBLES: Record<NonNullable<SyncStatus['trouble']>, MessageDescriptor> = {
  unreachable: OUT_OF_REACH,
  aborted: OUT_OF_REACH,
  unknownHost: msg`The server's name can't be found on this network. Tassel keeps trying.`,
  timeout: msg`The server isn't answering. Tassel keeps trying.`,
  untrustedCertificate: msg`This phone doesn't trust the server's certificate. It may have expired, or this network may want you to sign in.`,
  revoked: msg`The server no longer accepts this phone's app password. Reconnect to sync again.`,
  throttled: msg`The server asked Tassel to slow down. It will try again later.`,
  maintenance: msg`The server is in maintenance mode. Tassel will try again later.`,
  gatewayDown: msg`The server's proxy answers, but Nextcloud behind it doesn't. Tassel keeps trying.`,
  notNextcloud: msg`Something other than Nextcloud is answering, such as a Wi-Fi sign-in page or an access proxy.`,
  addonMissing: msg`The Bookmarks app is disabled on the server. Sync resumes once it is enabled.`,
  tooLarge: msg`The server sent a reply that is too large to read.`,
  serverError: msg`The server answered with an error. Tassel will try again later.`,
  ...FAULT_TEXT,
};

/** Why nothing is being synced, or null when nothing is in the way. */
export function syncTrouble({ activity, trouble }: SyncStatus): MessageDescriptor | null {
  if (activity === 'revoked') return TROUBLES.revoked;
  if (trouble) return TROUBLES[trouble];
  return activity === 'offline' ? msg`This phone is offline. Tassel syncs as soon as it is back online.` : null;
}
