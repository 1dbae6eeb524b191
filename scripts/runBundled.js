// Usage: node scripts/runBundled.js SCRIPT.ts [ARGUMENT...]
// Runs a script as one bundle. Under tsx, which reaches every import through a
// getter, the decoder needs a third more CPU time.
const { compileFunction } = require('node:vm');

const { buildSync } = require('esbuild');

const [entryPath] = process.argv.splice(2, 1);
const { outputFiles } = buildSync({
  entryPoints: [entryPath],
  bundle: true,
  platform: 'node',
  packages: 'external',
  write: false,
});
compileFunction(outputFiles[0].text, ['require'])(require);
