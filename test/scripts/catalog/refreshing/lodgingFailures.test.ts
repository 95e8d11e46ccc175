import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { refreshLodging } from '../../../../scripts/catalog/refreshing/lodging/refreshLodging';
import { createResortRows } from '../syntheticTables';
import { sendHtml, sendJson, sendTruncatedJson, startServer } from './loopbackServer';
import { createDirectories, readDataFiles, runInProcess, spawnCommand } from './refreshRunner';
import { createHotel, createOverpassBody } from './syntheticResponses';

const TIMEOUT_REMARK = 'runtime error: Query timed out';
const BODY = createOverpassBody([createHotel(1)]);
const TWO_RESORTS = createResortRows([{ id: 'first', price: 60 }, { id: 'second' }]);

describe('a failing lodging refresh on synthetic tables', () => {
  test.each([
    ['a 200 with a timeout remark', sendJson({ ...BODY, remark: TIMEOUT_REMARK }), TIMEOUT_REMARK],
    ['a persistent 429', sendHtml(429), 'HTTP 429'],
    ['an HTML error', sendHtml(500), 'HTTP 500'],
    ['a 200 with an HTML body', sendHtml(200), 'invalid or truncated body'],
    ['a 200 without elements', sendJson({}), 'invalid or truncated body'],
    ['a truncated download', sendTruncatedJson(BODY), 'invalid or truncated body'],
    ['only empty responses', sendJson(createOverpassBody([])), 'empty or partial lodging'],
  ])('leaves the tables unchanged after %s', async (_, handler, expectedMessage) => {
    const directories = createDirectories({ lodging: [{}] });
    const expectedFiles = readDataFiles(directories);
    const server = await startServer(handler);

    await expect(runInProcess(refreshLodging, server, directories)).rejects.toThrow(
      expectedMessage,
    );
    expect(readDataFiles(directories)).toEqual(expectedFiles);
  });

  test('fails if more resorts are partial than have places', async () => {
    const directories = createDirectories({
      ...createResortRows([{ id: 'first', price: 60 }, { id: 'second' }, { id: 'third' }]),
      lodging: [{ resort_id: 'second' }, { resort_id: 'third' }],
    });
    const server = await startServer(sendJson(BODY), sendJson(createOverpassBody([])));
    await expect(runInProcess(refreshLodging, server, directories)).rejects.toThrow(
      '2 of 3 resorts',
    );
  });

  test.each([429, 504])('retries HTTP %i after 30 s, and doubles the delay', async (status) => {
    const server = await startServer(sendHtml(status), sendHtml(status), sendJson(BODY));
    const { delaysMs, tables } = await runInProcess(refreshLodging, server, createDirectories());
    expect(delaysMs).toEqual([1000, 30_000, 60_000]);
    expect(tables.lodging).toHaveLength(1);
  });
});

describe('a lodging refresh that SIGINT interrupts at the second resort', () => {
  async function runUntilInterrupted(directories) {
    const server = await startServer(sendJson(BODY), () => child.kill('SIGINT'));
    const child = spawnCommand(['lodging'], server, directories);
    const [, signal] = await once(child, 'exit');
    expect(signal).toBe('SIGINT');
  }

  test('leaves the tables unchanged', async () => {
    const directories = createDirectories(TWO_RESORTS);
    const expectedFiles = readDataFiles(directories);
    await runUntilInterrupted(directories);
    expect(readDataFiles(directories)).toEqual(expectedFiles);
  });

  test('resumes without requesting the first resort again', async () => {
    const directories = createDirectories(TWO_RESORTS);
    await runUntilInterrupted(directories);

    const server = await startServer(sendJson(createOverpassBody([createHotel(2)])));
    const { tables } = await runInProcess(refreshLodging, server, directories);
    expect(server.requests).toHaveLength(1);
    expect(tables.lodging).toMatchObject([
      { resort_id: 'first', name: 'Hotel 1' },
      { resort_id: 'second', name: 'Hotel 2' },
    ]);
  });

  test('deletes its checkpoints once it completes', async () => {
    const directories = createDirectories(TWO_RESORTS);
    await runUntilInterrupted(directories);
    await runInProcess(refreshLodging, await startServer(sendJson(BODY)), directories);
    expect(readdirSync(directories.checkpointDirectory)).toEqual([]);
  });
});
