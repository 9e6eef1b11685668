import type { Network, NetworkState } from '@/core/ports';

const EVENTS = ['online', 'offline'];

const state = (): NetworkState => ({ online: navigator.onLine, metered: false });

export const network: Network = {
  current: async () => state(),
  subscribe(listener) {
    const report = () => listener(state());
    EVENTS.forEach((event) => addEventListener(event, report));
    return () => EVENTS.forEach((event) => removeEventListener(event, report));
  },
};
