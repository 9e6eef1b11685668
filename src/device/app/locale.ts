import { getLocales } from 'expo-localization';

/** The user's languages, the preferred one first, as tags such as `de-AT`. */
export const deviceLanguages = (): string[] => getLocales().map((locale) => locale.languageTag);
