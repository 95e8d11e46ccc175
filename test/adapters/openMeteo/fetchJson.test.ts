import { fetchJson, MAX_BODY_LENGTH } from '../../../src/adapters/openMeteo/fetchJson';
import { createFakeClock } from '../../support/fakeClock';
import { ENDPOINT, START_MS } from './clientHarness';

function startRequest({ status = 200, contentLength = null, text = async () => '{}' }) {
  const clock = createFakeClock(START_MS);
  const fetch = jest.fn(async () => ({ status, headers: { get: () => contentLength }, text }));
  const result = fetchJson(ENDPOINT.url, { fetch, clock });
  return { clock, result, signal: fetch.mock.calls[0][1].signal };
}

describe('fetchJson', () => {
  it.each([
    [429, '{"error":true,"reason":"Too many concurrent requests"}', 'rate-limited'],
    [502, '<html>Bad Gateway</html>', 'server-error'],
    [400, '{"error":true,"reason":"Invalid latitude"}', 'request-rejected'],
    [200, 'Unexpected error while streaming data: timeoutReached', 'invalid-json'],
  ])('refuses status %i with the synthetic body %s as %s', async (status, body, cause) => {
    const { result } = startRequest({ status, text: async () => body });

    expect(await result).toMatchObject({ kind: 'refused', cause });
  });

  it('refuses an oversized declared length without reading the body', async () => {
    const text = jest.fn();
    const { result } = startRequest({ contentLength: String(MAX_BODY_LENGTH + 1), text });

    expect(await result).toMatchObject({ cause: 'response-too-large' });
    expect(text).not.toHaveBeenCalled();
  });

  it('refuses an oversized body that declares no length', async () => {
    const { result } = startRequest({ text: async () => '{}'.padEnd(MAX_BODY_LENGTH + 1) });

    expect(await result).toMatchObject({ cause: 'response-too-large' });
  });

  it('accepts a body of exactly the maximum length', async () => {
    const { result } = startRequest({ text: async () => '{}'.padEnd(MAX_BODY_LENGTH) });

    expect(await result).toEqual({ kind: 'received', json: {} });
  });

  it('aborts a request whose body is incomplete after 10 s', async () => {
    const { clock, result, signal } = startRequest({ text: () => new Promise(() => {}) });

    await clock.advanceBy(9_999);
    expect(signal.aborted).toBe(false);
    await clock.advanceBy(1);

    expect(signal.aborted).toBe(true);
    expect(await result).toMatchObject({ cause: 'timeout' });
  });

  it('reports a fetch that throws synchronously as a network error', async () => {
    const fetch = () => {
      throw new TypeError('Invalid URL');
    };
    const result = await fetchJson(ENDPOINT.url, { fetch, clock: createFakeClock(START_MS) });

    expect(result).toMatchObject({ cause: 'network-error' });
  });
});
