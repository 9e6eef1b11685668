import { useSyncExternalStore } from 'react';
import { createSession, type SessionState } from '../core';
import { devicePorts } from '../device/ports';

export const session = createSession(devicePorts, async () => {});

export function useSession(): SessionState {
  return useSyncExternalStore(session.subscribe, session.state);
}
