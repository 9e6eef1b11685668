import * as v from 'valibot';
import type { Credentials } from '@/core/nextcloud/transport';
import { revokePassword } from '@/core/nextcloud/user';
import type { Ports } from '@/core/ports';
import { storedSecret } from './storedSecret';

/** Revokes the passwords of erased accounts, and remembers the servers where that did not work. */
export interface Revocations {
  load(): Promise<void>;
  /** Resolves once the request is under way. Until it succeeds, the next start would warn of it. */
  begin(credentials: Credentials): Promise<void>;
  settled(): Promise<unknown>;
  failedAt(): readonly string[];
  dismiss(serverUrl: string): Promise<void>;
}

export function createRevocations({ secrets, http }: Ports, onChange: () => void): Revocations {
  const stored = storedSecret(secrets, 'unrevoked', v.array(v.string()));
  const underWay = new Map<Credentials, Promise<void>>();
  let failed: readonly string[] = [];
  let loading: Promise<void> | undefined;

  const load = (): Promise<void> =>
    (loading ??= stored.read().then((servers) => {
      failed = servers ?? [];
      onChange();
    }));

  function save(): Promise<void> {
    const servers = new Set([...failed, ...[...underWay.keys()].map(({ serverUrl }) => serverUrl)]);
    // On a full disk the warning lasts only as long as the app runs.
    return stored.write(servers.size > 0 ? [...servers] : null).catch(() => undefined);
  }

  async function revoke(credentials: Credentials): Promise<void> {
    if (!(await revokePassword(http, credentials))) failed = [...new Set([...failed, credentials.serverUrl])];
    underWay.delete(credentials);
    await save();
    onChange();
  }

  return {
    load,
    async begin(credentials) {
      await load();
      underWay.set(credentials, revoke(credentials));
      await save();
    },
    settled: () => Promise.all(underWay.values()),
    failedAt: () => failed,
    async dismiss(serverUrl) {
      failed = failed.filter((other) => other !== serverUrl);
      onChange();
      await save();
    },
  };
}
