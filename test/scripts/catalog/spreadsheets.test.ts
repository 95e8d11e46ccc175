import { parseTables } from '../../../scripts/catalog/dataDirectory';
import { parseDate } from '../../../scripts/catalog/tables/parseDate';
import { createCsv } from './syntheticTables';

const HEADER = 'resort_id,price,currency,source,date';
const ROW = 'testberg,69.5,EUR,synthetic,2025-10';

function parseCsv(tableName, csv) {
  return parseTables((name) => (name === tableName ? csv : createCsv(name)))[tableName];
}

describe('a synthetic table saved from a spreadsheet', () => {
  test.each([
    ['a BOM', `\uFEFF${HEADER}\n${ROW}\n`],
    ['CRLF', `${HEADER}\r\n${ROW}\r\n`],
    ['mixed line endings', `${HEADER}\r\n${ROW}\n,,,,\r\n`],
    ['a column of remarks', `${HEADER},remarks\n${ROW},checked`],
    ['empty rows', `${HEADER}\n\n,,,,\n${ROW}\n,,,,\n`],
    ['an empty trailing column', `${HEADER},\n${ROW},\n`],
    [
      'semicolons and decimal commas',
      'resort_id;price;currency;source;date\n\ntestberg;69,50;EUR;synthetic;2025-10',
    ],
    [
      'other letter case',
      'Resort ID,PRICE,Currency,Source,Date\nTestberg,69.5,eur,SYNTHETIC,2025-10',
    ],
    ['stray spaces', `${HEADER} \n testberg , 69.5,EUR\u00A0,synthetic,2025-10`],
    [
      'reordered columns',
      'price,resort_id,date,currency,source\n69.5,testberg,2025-10,EUR,synthetic',
    ],
    ['a month name', `${HEADER}\ntestberg,69.5,EUR,synthetic,Oct-25`],
  ])('reads the same with %s', (_description, csv) => {
    expect(parseCsv('tickets', csv)).toMatchObject([
      { resort_id: 'testberg', price: 69.5, currency: 'EUR', source: 'synthetic', date: '2025-10' },
    ]);
  });

  test.each([
    ['digit grouping', 'testberg,1.250,EUR,synthetic,2025-10', 'price "1.250" is ambiguous'],
    ['a currency sign', 'testberg,€69,EUR,synthetic,2025-10', 'price "€69" is not a number'],
    [
      'an ambiguous date',
      'testberg,69,EUR,synthetic,1/10/2025',
      'date "1/10/2025" has an ambiguous day and month',
    ],
    ['an unquoted decimal comma', 'testberg,69,5,EUR,synthetic,2025-10', 'has 6 cells'],
    ['an unclosed quote', '"testberg,69,EUR,synthetic,2025-10', 'Quoted field unterminated'],
  ])('is refused with %s', (_description, row, expectedCause) => {
    expect(() => parseCsv('tickets', `${HEADER}\n${row}`)).toThrow(
      `tickets.csv, row 2: ${expectedCause}`,
    );
  });

  test('counts empty rows in the reported row number', () => {
    expect(() => parseCsv('tickets', `${HEADER}\n\n\n${ROW}\n${ROW}`)).toThrow(
      'row 5: duplicates row 4',
    );
  });

  test('is refused without one of its columns', () => {
    expect(() => parseCsv('tickets', 'resort_id,price,source,date')).toThrow(
      'tickets.csv, row 1: the header lacks these columns: currency',
    );
  });

  test('is refused in a legacy encoding', () => {
    const bytes = Buffer.from(createCsv('resorts', { resorts: [{ name: 'Testhöhe' }] }), 'latin1');
    expect(() => parseCsv('resorts', bytes.toString())).toThrow(
      /resorts\.csv, row 2: name .* is not UTF-8/,
    );
  });
});

describe('parseDate', () => {
  test.each([
    '2026-12-19',
    '2026/12/19',
    '19.12.2026',
    '19.12.26',
    '19/12/2026',
    '12/19/26',
    '19-Dec-26',
    'December 19, 2026',
    '19. Dezember 2026',
    '2026-12-19 00:00:00',
  ])('reads %s', (text) => {
    expect(parseDate(text)).toEqual({ kind: 'parsed', date: '2026-12-19' });
  });

  test.each(['2026-02-30', '2026-13', '46375', 'soon'])('rejects %s', (text) => {
    expect(parseDate(text)).toEqual({ kind: 'invalid' });
  });
});
