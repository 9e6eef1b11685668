/** A server may hold `javascript:` or `intent:` links, which must never reach the system. */
export const isWebLink = (url: string): boolean => /^https?:\/\//i.test(url);
