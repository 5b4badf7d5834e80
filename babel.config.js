module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro understands import(); Jest's CommonJS runtime does not.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
