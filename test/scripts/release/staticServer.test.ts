import { startStaticServer } from '../../../scripts/web/startStaticServer';
import { createTemporaryDirectory } from './temporaryDirectory';

const BUNDLE_PATH = '_expo/static/js/web/index-1a2b.js';

let server;

beforeAll(async () => {
  const directory = createTemporaryDirectory({ 'index.html': 'page', [BUNDLE_PATH]: 'bundle' });
  server = await startStaticServer({ directory });
});

afterAll(() => server.close());

test.each(['/', '/?region=china', '/resort/solden/lodging'])(
  'answers %s with index.html',
  async (address) => {
    const response = await fetch(server.url + address);

    expect(await response.text()).toBe('page');
    expect(response.headers.get('Cache-Control')).toBe('no-cache');
  },
);

test('serves a bundle as immutable', async () => {
  const response = await fetch(`${server.url}/${BUNDLE_PATH}`);

  expect(await response.text()).toBe('bundle');
  expect(response.headers.get('Cache-Control')).toContain('immutable');
});

test('answers a missing bundle with 404', async () => {
  const response = await fetch(`${server.url}/_expo/static/js/web/missing.js`);

  expect(response.status).toBe(404);
});

test('rejects a directory without a build', async () => {
  await expect(startStaticServer({ directory: createTemporaryDirectory() })).rejects.toThrow(
    'has no index.html',
  );
});
