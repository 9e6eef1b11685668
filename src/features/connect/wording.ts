import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { Platform } from 'react-native';
import type { ConnectProblem, HeaderProblem, ServerAddressProblem } from '@/core';
import { FAULT_TEXT } from '@/features/log/faultText';

export const ADDRESS_PROBLEMS: Record<ServerAddressProblem, MessageDescriptor> = {
  empty: msg`Enter your server's address, such as cloud.example.org`,
  notAnAddress: msg`This isn't a valid address. It should look like cloud.example.org`,
  otherScheme: msg`The address must start with https:// or http://`,
  noHost: msg`The address has no host name, such as cloud.example.org`,
  tooLong: msg`This address is too long`,
  hasCredentials: msg`Leave out the name and password. You sign in on your server's own page.`,
};

export const HEADER_PROBLEMS: Record<HeaderProblem, MessageDescriptor> = {
  nameMissing: msg`Enter the header's name`,
  nameInvalid: msg`A header's name has no spaces, colons or accents`,
  reserved: msg`Tassel sets this header itself`,
  repeated: msg`This header is already listed`,
  valueMissing: msg`Enter the header's value`,
  valueInvalid: msg`A value is one line of up to 4,096 plain ASCII characters`,
};

const cantReach = (cause: MessageDescriptor): Explanation => ({ title: msg`Can't reach server`, cause });

export interface Explanation {
  title: MessageDescriptor;
  cause: MessageDescriptor;
}

const CONNECT_PROBLEMS: Record<ConnectProblem, Explanation> = {
  offline: cantReach(msg`This phone is offline. Join a network and try again.`),
  unknownHost: cantReach(
    msg`No server has this name. Check the spelling, and whether you need your home network or VPN.`,
  ),
  unreachable: cantReach(
    msg`Nothing answered. Check the address and port. If your server has no certificate, start the address with http://`,
  ),
  timeout: cantReach(msg`It didn't answer within 20 seconds. Check whether you need your home network or VPN.`),
  untrustedCertificate: cantReach(
    msg`This phone doesn't trust its certificate. If you run your own certificate authority, install it in the phone's settings.`,
  ),
  notNextcloud: cantReach(
    msg`Something answered, but it isn't Nextcloud. If Nextcloud is in a folder, add that, as in example.org/nextcloud`,
  ),
  maintenance: cantReach(msg`Nextcloud is in maintenance mode. Try again when that has ended.`),
  throttled: cantReach(msg`Nextcloud is blocking your network after too many failed sign-ins. Wait 30 minutes.`),
  gatewayDown: cantReach(msg`Its proxy answered, but Nextcloud behind it didn't.`),
  accessDenied: cantReach(msg`An access proxy turned the request away. If it expects a token, add that as a header.`),
  insecureRedirect: cantReach(
    msg`It redirects to an unencrypted address. Tassel uses one only if you type it yourself, with http://`,
  ),
  untrustedDomain: cantReach(msg`Nextcloud doesn't accept this address. Add it to trusted_domains in config.php.`),
  serverError: cantReach(msg`Nextcloud answered with an error. Its log should say why.`),
  addonMissing: {
    title: msg`Bookmarks app not installed on this server`,
    cause: msg`An administrator can install or enable it on Nextcloud's Apps page.`,
  },
  expired: {
    title: msg`Approval expired, try again`,
    cause: msg`The server waits 20 minutes for you to grant access.`,
  },
  revoked: {
    title: msg`The server refused the new app password`,
    cause: msg`Your account may be disabled, or a proxy may be removing the Authorization header.`,
  },
  diskFull: { title: msg`Can't save the account on this phone`, cause: FAULT_TEXT.diskFull },
  bug: { title: msg`Can't save the account on this phone`, cause: FAULT_TEXT.bug },
};

export function explain(problem: ConnectProblem, serverUrl: string): Explanation {
  // iOS tells an app of no difference between a refused permission and a server that is off.
  if (problem === 'unreachable' && Platform.OS === 'ios') {
    return cantReach(
      msg`Nothing answered. For a server at home, allow Local Network for Tassel in the phone's settings. Then check the address and port, and whether it starts with https:// or http://`,
    );
  }
  return problem === 'unreachable' && serverUrl.startsWith('http:')
    ? cantReach(msg`Nothing answered. Check the address and port, and that the server is running.`)
    : CONNECT_PROBLEMS[problem];
}
