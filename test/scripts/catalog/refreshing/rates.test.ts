import path from 'node:path';
import { buildCatalog } from '../../../../scripts/catalog/packing/buildCatalog';
import { listStaleFiles } from '../../../../scripts/catalog/packing/outputDirectory';
import { serializeCatalog } from '../../../../scripts/catalog/packing/serializeCatalog';
import { refreshRates } from '../../../../scripts/catalog/refreshing/refreshRates';
import { sendHtml, sendJson, sendTruncatedJson, startServer } from './loopbackServer';
import { createDirectories, readDataFiles, runCommand, runInProcess } from './refreshRunner';

const TABLES = { rates: [{}, { currency: 'CHF', per_euro: 0.9, source: 'exchange-api' }] };
const BODY = { date: '2027-01-05', eur: { eur: 1, chf: 0.95, btc: 0.00001 } };

describe('the rates refresh on synthetic tables', () => {
  test('updates only the currencies of the table', async () => {
    const server = await startServer(sendJson(BODY));
    const { tables } = await runInProcess(refreshRates, server, createDirectories(TABLES));
    expect(tables.rates).toMatchObject([
      { currency: 'EUR', per_euro: 1, date: '2027-01-05' },
      { currency: 'CHF', per_euro: 0.95, date: '2027-01-05' },
    ]);
  });

  test('leaves the packed catalog current', async () => {
    const directories = createDirectories(TABLES);
    const server = await startServer(sendJson(BODY));
    const { tables } = await runInProcess(refreshRates, server, directories);
    const expectedFiles = serializeCatalog(buildCatalog(tables));
    expect(listStaleFiles(directories.outputDirectory, expectedFiles)).toEqual([]);
  });

  test('prints the old and the new rate, and exits with 0', async () => {
    const server = await startServer(sendJson(BODY));
    expect(await runCommand(['rates'], server, createDirectories(TABLES))).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('CHF: per_euro "0.9" -> "0.95"'),
    });
  });

  test.each([
    ['a 429', sendHtml(429), 'HTTP 429'],
    ['an HTML error', sendHtml(503), 'HTTP 503'],
    ['a 200 with only a remark', sendJson({ remark: 'timeout' }), 'invalid or truncated body'],
    ['a truncated download', sendTruncatedJson(BODY), 'invalid or truncated body'],
    ['a missing currency', sendJson({ ...BODY, eur: { eur: 1 } }), 'no rate for currency "CHF"'],
    ['older rates', sendJson({ ...BODY, date: '2025-01-01' }), 'before 2026-01-15'],
    ['a rate of 0', sendJson({ ...BODY, eur: { eur: 1, chf: 0 } }), 'must be above 0'],
  ])('leaves the tables unchanged after %s', async (_, handler, expectedMessage) => {
    const directories = createDirectories(TABLES);
    const expectedFiles = readDataFiles(directories);
    const server = await startServer(handler);

    await expect(runInProcess(refreshRates, server, directories)).rejects.toThrow(expectedMessage);
    expect(readDataFiles(directories)).toEqual(expectedFiles);
  });

  test('leaves the tables unchanged if the packed catalog cannot be written', async () => {
    const directories = createDirectories(TABLES);
    directories.outputDirectory = path.join(directories.dataDirectory, 'rates.csv', 'packed');
    const expectedFiles = readDataFiles(directories);
    const server = await startServer(sendJson(BODY));

    await expect(runInProcess(refreshRates, server, directories)).rejects.toThrow('ENOTDIR');
    expect(readDataFiles(directories)).toEqual(expectedFiles);
  });
});
