import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network, NetworkState } from '@/core/ports';

// Left on, the reachability check calls Google, and fails on a home network that has no uplink.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Android starts out as unknown and not connected. That counts as online, since trying costs one request and not trying
 * stalls sync, and as metered, so that nothing large is fetched on a guess.
 */
const stateOf = ({ type, isConnected, details }: NetInfoState): NetworkState =>
  type === 'unknown'
    ? { online: true, metered: true }
    : { online: isConnected, metered: details?.isConnectionExpensive ?? false };

export const network: Network = {
  // `fetch` would answer from a copy that goes stale while iOS suspends the app.
  current: async () => stateOf(await NetInfo.refresh()),
  subscribe(listener) {
    let last: NetworkState | undefined;
    // NetInfo also reports each refresh and each change of signal strength.
    return NetInfo.addEventListener((info) => {
      const state = stateOf(info);
      if (state.online === last?.online && state.metered === last.metered) return;
      last = state;
      listener(state);
    });
  },
};
