// Synthetic catalog tables. No resort, hotel, price or link here is real.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import { parseTables } from '../../../scripts/catalog/dataDirectory';
import { buildCatalog } from '../../../scripts/catalog/packing/buildCatalog';
import {
  getFileName,
  TABLE_DEFINITIONS,
  TABLE_NAMES,
} from '../../../scripts/catalog/tables/schema';

const ORIGIN = { lat: 47, lon: 11 };
const METERS_PER_DEGREE = 111_320;

const COMMON_CELLS = { resort_id: 'testberg', ...ORIGIN, source: 'synthetic', date: '2026-01-15' };

const DEFAULT_CELLS = {
  sources: { id: 'synthetic', credit: 'Synthetic', license: 'None', needs_review: 'no' },
  resorts: {
    id: 'testberg',
    region: 'alps',
    name: 'Testberg',
    is_main: 'yes',
    has_summer_skiing: 'no',
    is_split: 'no',
  },
  skiAreas: {
    map_name: 'Skigebiet Testberg',
    country_code: 'AT',
    summit_lat: 47.01,
    summit_lon: 11.01,
    base_elev_m: 1000,
    summit_elev_m: 2000,
    lift_count: 5,
    piste_km: 50,
    run_convention: 'europe',
  },
  skiAreaCorrections: { reason: 'Synthetic' },
  excludedAreas: { map_name: 'Test Sector', reason: 'sector' },
  lifts: { osm_id: 'way/1', bottom_lat: 47, bottom_lon: 11, top_lat: 47.01, top_lon: 11.01 },
  baseLifts: { rank: 1, elev_m: 1000 },
  tickets: { price: 60, currency: 'EUR' },
  rates: { currency: 'EUR', per_euro: 1 },
  seasons: {
    usual_opening_third: 'mid',
    usual_opening_month: 12,
    usual_closing_third: 'early',
    usual_closing_month: 4,
  },
  media: { rank: 1, kind: 'webcam', url: 'https://example.com/camera' },
  passes: { id: 'test-pass', name: 'Test Pass', short_name: 'Test', season: '2026-27' },
  passResorts: { pass_id: 'test-pass', days: 'unlimited', blackouts: 'none', season: '2026-27' },
  lodging: { name: 'Test Hotel', type: 'hotel' },
  lodgingExclusions: { reason: 'Synthetic' },
  lodgingPriceLevels: {
    country_code: 'AT',
    resort_id: '',
    area_name: 'Test',
    price: 200,
    currency: 'EUR',
    adjustment: 1,
  },
};

const REQUIRED_TABLES = [
  'sources',
  'resorts',
  'skiAreas',
  'baseLifts',
  'tickets',
  'rates',
  'passes',
  'lodgingPriceLevels',
];

/** `overrides` maps table names to rows, and each row lists only its non-default cells. */
export function createCsv(tableName, overrides = {}) {
  const columns = Object.keys(TABLE_DEFINITIONS[tableName].rowSchema.shape);
  const rows = overrides[tableName] ?? (REQUIRED_TABLES.includes(tableName) ? [{}] : []);
  const records = rows
    .map((row) => ({ ...COMMON_CELLS, ...DEFAULT_CELLS[tableName], ...row }))
    .map((row) => columns.map((column) => row[column]));
  return `${Papa.unparse([columns, ...records], { newline: '\n' })}\n`;
}

export function createTables(overrides = {}) {
  return parseTables((tableName) => createCsv(tableName, overrides));
}

/** The catalog entry of `testberg`. */
export function buildEntry(overrides = {}) {
  return buildCatalog(createTables(overrides)).entries.find(
    ({ resort }) => resort.id === 'testberg',
  );
}

/** The rows of several resorts. One without `price` gets no ticket row. */
export function createResortRows(resorts) {
  const getPosition = (index) => ({ lat: ORIGIN.lat, lon: ORIGIN.lon + index / 100 });
  return {
    resorts: resorts.map(({ id, is_main = 'yes' }) => ({ id, name: id, is_main })),
    skiAreas: resorts.map(({ id, area }, index) => ({
      resort_id: id,
      ...getPosition(index),
      ...area,
    })),
    baseLifts: resorts.map(({ id, baseLift }, index) => ({
      resort_id: id,
      ...getPosition(index),
      ...baseLift,
    })),
    tickets: resorts.flatMap(({ id, price }) => (price ? { resort_id: id, price } : [])),
  };
}

export function offsetNorth(distanceM, origin = ORIGIN) {
  return { lat: origin.lat + distanceM / METERS_PER_DEGREE, lon: origin.lon };
}

const temporaryDirectories = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'catalog-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function createDataDirectory(overrides = {}) {
  const directory = createTemporaryDirectory();
  for (const tableName of TABLE_NAMES) {
    writeFileSync(path.join(directory, getFileName(tableName)), createCsv(tableName, overrides));
  }
  return directory;
}
