import { jest } from '@jest/globals';

/** Replaces `fetch` for one test file. Unlike a spy, it never calls through to the network. */
export function mockGlobalFetch() {
  const fetchMock = jest.fn<(url: unknown, options?: unknown) => Promise<Response>>();
  globalThis.fetch = fetchMock;
  return fetchMock;
}
