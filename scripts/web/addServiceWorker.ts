import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const BROWSER_SCRIPTS_DIRECTORY = path.join(__dirname, 'browser');
const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;

async function inlineRegistrationScript(htmlPath: string): Promise<void> {
  const html = await readFile(htmlPath, 'utf8');
  const script = await readFile(
    path.join(BROWSER_SCRIPTS_DIRECTORY, 'registerServiceWorker.js'),
    'utf8',
  );
  await writeFile(
    htmlPath,
    html.replace('</body>', () => `<script type="module">\n${script}</script>\n</body>`),
  );
}

/** Makes the site exported to `siteDirectory` open offline and update itself. */
export async function addServiceWorker(siteDirectory: string): Promise<void> {
  await inlineRegistrationScript(path.join(siteDirectory, 'index.html'));
  await copyFile(
    path.join(BROWSER_SCRIPTS_DIRECTORY, 'retainBundles.js'),
    path.join(siteDirectory, 'retain-bundles.js'),
  );

  const { warnings } = await generateSW({
    swDest: path.join(siteDirectory, 'service-worker.js'),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,

    globDirectory: siteDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip the images that Expo exports to assets/node_modules.
    globIgnores: ['**/*.map', 'icons/**', 'metadata.json', 'retain-bundles.js'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // These names contain a content hash, so the worker can reuse the page's own downloads.
    dontCacheBustURLsMatching: /^_expo\/static\//,
    navigateFallback: '/index.html',

    // A new release serves the next page load. Open tabs are never reloaded.
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ['retain-bundles.js'],
    runtimeCaching: [
      {
        urlPattern: /\/_expo\/static\//,
        handler: 'CacheFirst',
        options: { cacheName: 'retained-bundles' },
      },
    ],
  });
  // Workbox only warns when it leaves a file out of the precache.
  if (warnings.length > 0) throw new Error(`Workbox reported:\n${warnings.join('\n')}`);
}
