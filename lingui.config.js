module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'de', 'fr', 'es'],
  catalogs: [{ path: '<rootDir>/src/locales/{locale}', include: ['src'], exclude: ['**/*.test.*'] }],
};
