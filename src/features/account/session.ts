import { useSyncExternalStore } from 'react';
import { createSession, type SessionState } from '@/core';
import { devicePorts } from '@/device/ports';
import { eraseDevice } from './eraseDevice';

export const session = createSession(devicePorts, eraseDevice);

export function useSession(): SessionState {
  return useSyncExternalStore(session.subscribe, session.state);
}
