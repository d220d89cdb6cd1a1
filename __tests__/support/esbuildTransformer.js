const { pathToFileURL } = require('node:url');
const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const { transformSync, version } = require('esbuild');

module.exports = {
  getCacheKey: createCacheKeyFunction([module.filename], [version]),
  process(source, filePath) {
    return transformSync(source, {
      sourcefile: filePath,
      loader: 'default',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      // Jest's module registry handles `require` but not `import()`.
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(filePath)) },
      sourcemap: !filePath.includes('node_modules'),
    });
  },
};
