import type { Account } from '@/core';

/** Plain http stays visible. */
export const serverName = (serverUrl: string): string => serverUrl.replace(/^https:\/\//, '');

export const accountName = ({ loginName, serverUrl }: Account): string => `${loginName} @ ${serverName(serverUrl)}`;

/** As little as tells it from the others. */
export function shortName(account: Account, all: readonly (Account | null)[]): string {
  const isUnique = (part: 'loginName' | 'serverUrl'): boolean =>
    all.filter((other) => other?.[part] === account[part]).length === 1;
  if (isUnique('loginName')) return account.loginName;
  return isUnique('serverUrl') ? serverName(account.serverUrl) : accountName(account);
}
