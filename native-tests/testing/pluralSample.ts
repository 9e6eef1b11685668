import '@/locales/pluralRules';

/** Lingui passes the language followed by its fallback. */
export const run = async () =>
  ['en', 'de', 'fr', 'es'].map((language) =>
    [0, 1, 2].map((count) => new Intl.PluralRules([language, 'en'], { type: 'cardinal' }).select(count)).join(),
  );
