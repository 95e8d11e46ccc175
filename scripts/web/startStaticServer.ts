import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveHandler from 'serve-handler';

const LOOPBACK_ADDRESS = '127.0.0.1';

export type StaticServerOptions = {
  directory: string;
  /** Defaults to a free port. */
  port?: number;
};

export type StaticServer = {
  /** The origin, without a trailing slash. */
  url: string;
  close(): Promise<void>;
};

/** Serves a web build on loopback, configured as docs/release.md requires of a static host. */
export async function startStaticServer({
  directory,
  port = 0,
}: StaticServerOptions): Promise<StaticServer> {
  if (!existsSync(path.join(directory, 'index.html'))) {
    throw new Error(`Directory "${directory}" has no index.html. Run "npm run build:web" first.`);
  }

  const server = createServer((request, response) => {
    void serveHandler(request, response, {
      public: directory,
      // The service worker precaches /index.html, which must not redirect.
      cleanUrls: false,
      directoryListing: false,
      // A missing bundle under /_expo must be a 404, not HTML.
      rewrites: [{ source: '!/_expo/**', destination: '/index.html' }],
      headers: [
        { source: '**', headers: [{ key: 'Cache-Control', value: 'no-cache' }] },
        {
          source: '_expo/static/**',
          headers: [{ key: 'Cache-Control', value: 'max-age=31536000, immutable' }],
        },
      ],
      etag: true,
    });
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
