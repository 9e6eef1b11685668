const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'de', 'fr', 'es'],
  catalogs: [
    {
      path: '<rootDir>/src/locales/{locale}',
      include: ['src'],
      exclude: ['src/core/**', '**/*.d.ts', '**/*.test.*', '**/testing/**'],
    },
  ],
  // So that moving code does not change the catalogues.
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
};
