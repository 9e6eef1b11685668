import { uint8ArrayToHex } from 'uint8array-extras';
import type { Clock, Ports, Random } from '@/core/ports';
import { http } from './network/http';
import { network } from './network/network';
import { getRandomValues } from './random';
import { databases } from './storage/databases';
import { secrets } from './storage/secrets';
import { startSandbox } from './webView/sandbox';

/** Android holds timers back while the app is in the background. Promises and requests go on. */
const clock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

const random: Random = { hex: (bytes) => uint8ArrayToHex(getRandomValues(new Uint8Array(bytes))) };

export const devicePorts: Ports = { databases, http, secrets, clock, random, network, startSandbox };
