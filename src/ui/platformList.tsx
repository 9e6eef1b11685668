/** What a list needs on this platform. */
export const PLATFORM_LIST = {};
