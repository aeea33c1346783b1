const { transformSync } = require('esbuild');

/** For large libraries that need no Babel plugin under Jest. Babel takes ten times as long. */
exports.process = (source, path) =>
  transformSync(source, {
    loader: path.endsWith('.ts') ? 'ts' : 'tsx',
    format: 'cjs',
    jsx: 'automatic',
  });
