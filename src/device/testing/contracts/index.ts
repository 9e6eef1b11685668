import { HTTP } from './http';
import { CLOCK, NETWORK, PREFERENCES, RANDOM, SECRETS } from './smallPorts';
import { STORAGE } from './storage';

/**
 * What each port promises, as `[expected, observe]` by name. Jest runs it on the phone's adapters and Chromium on the
 * twins, so it uses neither's assertions. `observe` gets the ports, `preferences`, `origin`, `closedOrigin` and `setOnline`.
 */
export const CONTRACTS = Object.entries({ STORAGE, HTTP, SECRETS, NETWORK, CLOCK, RANDOM, PREFERENCES }).flatMap(
  ([port, cases]) =>
    Object.entries(cases).map(([name, [expected, observe]]) => ({
      name: `${port.toLowerCase()} ${name}`,
      expected,
      observe,
    })),
);
