module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: [
    // Drizzle's migrations are .sql files.
    ['inline-import', { extensions: ['.sql'] }],
    // Metro understands import(); Jest's CommonJS runtime does not.
    ...(api.env('test') ? ['dynamic-import-node'] : []),
  ],
});
