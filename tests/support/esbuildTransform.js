const { transformSync } = require('esbuild');

/** Server code is compiled for Jest by the tool that bundles it for release. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.match(/\.(tsx?)$/)?.[1] ?? 'js',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      sourcemap: true,
    }),
};
