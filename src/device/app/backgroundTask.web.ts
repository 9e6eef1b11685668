/** A hidden tab keeps running, and a closed one cannot be woken. */
export function defineBackgroundTask(_run: () => Promise<void>): void {}

export function scheduleBackgroundTask(_isNeeded: boolean): void {}
