// For Jest. Metro handles `import()` itself, and Jest cannot.
module.exports = { extends: './app/babel.config.js', plugins: ['@babel/plugin-transform-dynamic-import'] };
