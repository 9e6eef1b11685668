import { t } from '@lingui/core/macro';
import type { SharingProblem } from '@/core';

export function sharingProblemText(problem: SharingProblem): string {
  switch (problem) {
    case 'offline':
      return t`This phone is offline, and sharing needs your server.`;
    case 'notOnServer':
      return t`This folder hasn't reached your server yet. It can be shared once it has.`;
    case 'folderGone':
      return t`The server no longer has this folder, or it is no longer shared with you.`;
    case 'notAllowed':
      return t`You are no longer allowed to do that.`;
    case 'unknownPerson':
      return t`That share has ended meanwhile. Search for the name to share the folder again.`;
    case 'listBroken':
      return t`The server fails to list who has this folder. That happens once it is shared with a user who doesn't exist, and the server's admin must then remove that share. The other shares still work.`;
    case 'sharedTwice':
      return t`The server can't list who has this folder. That happens when it reaches you twice, directly and through a group. Its owner can end one of the two shares.`;
    case 'refused':
      return t`The server refused that.`;
    case 'unconfirmed':
      return t`The connection broke, so the change may or may not have been made. It is safe to try again.`;
    case 'throttled':
      return t`The server has had too many such requests. Try again in half an hour.`;
    case 'revoked':
      return t`Session revoked — reconnect`;
    case 'maintenance':
      return t`The server is in maintenance mode. Try again later.`;
    case 'addonMissing':
      return t`Bookmarks app not installed on this server`;
    case 'serverError':
    case 'tooLarge':
      return t`The server answered with an error. Try again later.`;
    default:
      return t`Can't reach server`;
  }
}
