/** Requests are not cached, and the cookies of the pages in the Reader belong to the browser. */
export async function clearTraces(): Promise<void> {}

export function forgetSiteData(): void {}
