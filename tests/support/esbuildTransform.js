const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx', '.sql': 'text' };

/** Server code is compiled for Jest by the tool that bundles it for release. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: LOADERS[path.extname(sourcefile)] ?? 'js',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      sourcemap: true,
    }),
};
