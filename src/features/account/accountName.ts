import type { Account } from '@/core';

/** Plain http stays visible. */
export const serverName = (serverUrl: string): string => serverUrl.replace(/^https:\/\//, '');

export const accountName = ({ loginName, serverUrl }: Account): string => `${loginName} @ ${serverName(serverUrl)}`;
