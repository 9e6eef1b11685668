import { useSyncExternalStore } from 'react';
import { createSession, type Overview, type SessionState } from '@/core';
import { devicePorts } from '@/device/ports';
import { showPreferencesOf } from '@/features/common/preferences';
import { log } from '@/features/log/log';
import { deviceData } from './deviceData';

export const session = createSession(devicePorts, log, deviceData);

// Before any screen hears of the change, so that none sees one account's filter on another's library.
session.subscribe(() => {
  const { shownId } = session.overview();
  if (shownId !== null) showPreferencesOf(shownId);
});

export function useSession(): SessionState {
  return useSyncExternalStore(session.subscribe, session.state);
}

/** `pick` must answer with a part of the overview, or with a plain value. */
export function useOverview<T>(pick: (overview: Overview) => T): T {
  return useSyncExternalStore(session.subscribe, () => pick(session.overview()));
}
