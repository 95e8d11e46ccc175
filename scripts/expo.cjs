// Runs the Expo CLI with defaults that need no network. Set a variable to 0 to override it.
const { printDevServerAddresses } = require('./printDevServerAddresses.cjs');

process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
process.env.DO_NOT_TRACK ??= '1';
// Disables the DevTools download and the Bonjour and DHCP broadcasts, which EXPO_OFFLINE leaves on.
process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
// With lazy bundling, the dev/ project cannot resolve an `import()` of a file in src/.
process.env.EXPO_NO_METRO_LAZY ??= '1';

// Headless mode also removes Expo's QR code, and its prompt for another port when 8081 is in use.
if (process.argv[2] === 'start' && process.env.EXPO_UNSTABLE_HEADLESS === '1') {
  // Port 0 selects the first free port from 8081. A later --port argument takes precedence.
  process.argv.splice(3, 0, '--port=0');
  printDevServerAddresses();
}

require('expo/bin/cli');
