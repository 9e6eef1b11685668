/** Expo's module would also work out each language's number formats, which is slow the first time. */
export const deviceLanguages = (): string[] => [...navigator.languages];
