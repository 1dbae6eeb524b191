// Serves the browser preview in dev/. Usage: npm run dev -- [--port N]
const { parseArgs } = require('node:util');

const { port } = parseArgs({
  options: { port: { type: 'string', default: '8081' } },
}).values;

console.log(`Zerobeat preview: http://localhost:${port}`);
console.log(`Dev panel in a narrow window: http://localhost:${port}/#panel`);
console.log('The first load builds the bundle and can take a minute.\n');

Object.assign(process.env, {
  // The --offline flag would also bind the server to the LAN address.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Disables Bonjour and the standalone debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
});

// The CLI runs in this process, so that one signal stops everything.
const cliArguments = ['start', 'dev', '--web', '--localhost', '--port', port];
process.argv.splice(2, Infinity, ...cliArguments);
require('expo/bin/cli');
