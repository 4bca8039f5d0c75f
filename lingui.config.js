module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'es', 'de', 'fr', 'pt-BR', 'ja'],
  catalogs: [
    {
      path: '<rootDir>/app/src/wording/catalogues/{locale}',
      include: ['<rootDir>/app/src'],
      exclude: ['**/*.test.*'],
    },
  ],
  formatOptions: { origins: false },
  orderBy: 'message',
};
