import type { Pause } from '@/core';

const SLICE_MS = 20;

/** Lets the screen draw once work has held it for a frame or so. */
export function pauseUnless(signal?: AbortSignal): Pause {
  let resumed = Date.now();
  return async () => {
    if (signal?.aborted) throw new Error('Cancelled');
    if (Date.now() - resumed < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    resumed = Date.now();
  };
}
