import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import mapValues from 'lodash/mapValues';
import { buildCatalog } from '../../../scripts/catalog/packing/buildCatalog';
import { writePackedFiles } from '../../../scripts/catalog/packing/outputDirectory';
import { serializeCatalog } from '../../../scripts/catalog/packing/serializeCatalog';
import {
  createDataDirectory,
  createResortRows,
  createTables,
  createTemporaryDirectory,
} from './syntheticTables';

function runPack(dataDirectory, outputDirectory, ...options) {
  const directories = ['--data-directory', dataDirectory, '--output-directory', outputDirectory];
  const nodeArguments = ['--import', 'tsx', 'scripts/catalog/pack.ts', ...directories, ...options];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

function packTables(overrides = {}) {
  return serializeCatalog(buildCatalog(createTables(overrides)));
}

describe('catalog:pack on synthetic tables', () => {
  test('passes --check after packing', () => {
    const directories = [createDataDirectory(), createTemporaryDirectory()];
    runPack(...directories);
    expect(runPack(...directories, '--check').status).toBe(0);
  });

  test('fails --check and names the stale file after a table changes', () => {
    const outputDirectory = createTemporaryDirectory();
    runPack(createDataDirectory(), outputDirectory);
    const result = runPack(
      createDataDirectory({ tickets: [{ price: 61 }] }),
      outputDirectory,
      '--check',
    );
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('resorts/alps.json'),
    });
  });

  test('fails and writes nothing if a table is invalid', () => {
    const outputDirectory = createTemporaryDirectory();
    const result = runPack(createDataDirectory({ tickets: [{ price: 0 }] }), outputDirectory);
    expect(result).toMatchObject({
      status: 1,
      stderr: 'tickets.csv, row 2: price "0" must be above 0\n',
    });
    expect(readdirSync(outputDirectory)).toEqual([]);
  });

  test('gives the same files for any order of rows', () => {
    const rows = {
      ...createResortRows([{ id: 'testberg', price: 60 }, { id: 'other' }]),
      lodging: [{ name: 'Hotel A' }, { name: 'Hotel B' }],
      media: [{}, { rank: 2, url: 'https://example.com/second' }],
      searchNames: [
        { kind: 'alias', name: 'A' },
        { kind: 'alias', name: 'B' },
      ],
    };
    const reversedRows = mapValues(rows, (tableRows) => [...tableRows].reverse());
    expect(packTables(reversedRows)).toEqual(packTables(rows));
  });

  test('deletes obsolete shards and no other file', () => {
    const outputDirectory = createTemporaryDirectory();
    const shardDirectory = path.join(outputDirectory, 'surroundings');
    writePackedFiles(outputDirectory, packTables());
    writeFileSync(path.join(shardDirectory, 'surroundings-001.json'), '{}');
    writeFileSync(path.join(shardDirectory, 'notes.txt'), '');

    writePackedFiles(outputDirectory, packTables());
    expect(readdirSync(shardDirectory).sort()).toEqual([
      'notes.txt',
      'shards.js',
      'surroundings-000.json',
    ]);
  });
});
