const { transformSync } = require('esbuild');

/** Jest transformer for modules that import no React Native code. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'both',
      sourcefile: sourcePath,
    });
  },
};
