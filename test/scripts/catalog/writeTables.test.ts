import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readTables, writeTables } from '../../../scripts/catalog/dataDirectory';
import { createDataDirectory } from './syntheticTables';

describe('writeTables on synthetic tables', () => {
  test('writes rows that read back unchanged', () => {
    const directory = createDataDirectory({
      lodging: [{ name: 'Hotel "Test", Annex' }],
      passResorts: [
        { blackouts: '2026-12-26/2026-12-30|2027-01-16/2027-01-17', conditions: 'shared' },
      ],
    });
    const expected = readTables(directory);
    writeTables(directory, expected);
    expect(readTables(directory)).toEqual(expected);
  });

  test('replaces the rows of an updated table', () => {
    const directory = createDataDirectory();
    const [ticket] = readTables(directory).tickets;
    writeTables(directory, { tickets: [{ ...ticket, price: 75 }] });
    expect(readTables(directory).tickets).toMatchObject([{ price: 75 }]);
  });

  test('writes no table if one of the updates is invalid', () => {
    const directory = createDataDirectory();
    const readResortsCsv = () => readFileSync(path.join(directory, 'resorts.csv'), 'utf8');
    const expectedCsv = readResortsCsv();
    const { resorts, tickets } = readTables(directory);
    const updates = {
      resorts: [{ ...resorts[0], name: 'Renamed' }],
      tickets: [{ ...tickets[0], price: 9000 }],
    };

    expect(() => writeTables(directory, updates)).toThrow('tickets.csv, row 2');
    expect(readResortsCsv()).toBe(expectedCsv);
  });
});
