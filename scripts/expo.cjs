// Runs the Expo CLI with defaults that need no network. Set a variable to 0 to override it.

process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
process.env.DO_NOT_TRACK ??= '1';
// Disables the DevTools download and the Bonjour and DHCP broadcasts, which EXPO_OFFLINE leaves on.
process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
// With lazy bundling, the dev/ project cannot resolve an `import()` of a file in src/.
process.env.EXPO_NO_METRO_LAZY ??= '1';

require('expo/bin/cli');
