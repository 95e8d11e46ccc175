import { parseArgs } from 'node:util';
import { startStaticServer } from './startStaticServer';

const { values: options } = parseArgs({
  options: {
    directory: { type: 'string', default: 'dist/web' },
    port: { type: 'string', default: '4173' },
  },
});

void startStaticServer({ directory: options.directory, port: Number(options.port) }).then(
  (server) => console.log(`Serving ${options.directory} at ${server.url}`),
);
