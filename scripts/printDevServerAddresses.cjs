const { setTimeout: sleep } = require('node:timers/promises');
const qrCode = require('qrcode-terminal');

const POLL_INTERVAL_MS = 500;

/** Returns `null` until the dev server responds. */
async function fetchAddresses() {
  // Expo sets this variable to the port that it has chosen.
  const port = process.env.RCT_METRO_PORT;
  if (!port) return null;

  const webUrl = `http://localhost:${port}`;
  try {
    const response = await fetch(`${webUrl}/_expo/open?platform=ios&runtime=expo`);
    const { url: expoGoUrl } = await response.json();
    return { webUrl, expoGoUrl };
  } catch {
    return null;
  }
}

/** Waits for the dev server that this process is starting, then prints how to open the app. */
async function printDevServerAddresses() {
  let addresses = null;
  while (addresses === null) {
    // An unreferenced timer lets the process exit if the server never starts.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    addresses = await fetchAddresses();
  }

  qrCode.generate(addresses.expoGoUrl, { small: true });
  console.log(`Phone:   scan the code to open ${addresses.expoGoUrl} in Expo Go`);
  console.log(`Browser: ${addresses.webUrl}\n`);
}

module.exports = { printDevServerAddresses };
