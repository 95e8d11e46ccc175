import type { RegionId } from '../../../src/domain/regions';
import { previewTables, readTables, type TableUpdates, writeTables } from '../dataDirectory';
import { buildCatalog } from '../packing/buildCatalog';
import { writePackedFiles } from '../packing/outputDirectory';
import { serializeCatalog } from '../packing/serializeCatalog';
import type { Tables } from '../tables/schema';
import { describeChanges } from './describeChanges';

export type RefreshOptions = {
  url: string;
  regionIds: readonly RegionId[];
  dataDirectory: string;
  outputDirectory: string;
  checkpointDirectory: string;
  log: (line: string) => void;
  sleep: (durationMs: number) => Promise<void>;
};

export type RefreshResult = {
  updates: TableUpdates;
  /** What the refresh left unchanged for a person to decide. */
  notices: string[];
  /** Called once `updates` is on disk. */
  onWritten?: () => void;
};

type Refresh = (tables: Tables, options: RefreshOptions) => Promise<RefreshResult>;

export async function runRefresh(refresh: Refresh, options: RefreshOptions): Promise<void> {
  const { dataDirectory, outputDirectory, log } = options;
  const currentTables = readTables(dataDirectory);
  const { updates, notices, onWritten } = await refresh(currentTables, options);
  const updatedTables = previewTables(dataDirectory, updates);

  // The tables are written last, so that a failure to pack also leaves them unchanged.
  writePackedFiles(outputDirectory, serializeCatalog(buildCatalog(updatedTables)));
  writeTables(dataDirectory, updates);
  onWritten?.();

  const changes = describeChanges(currentTables, updatedTables);
  log(changes.length > 0 ? changes.join('\n') : 'No values changed.');
  if (notices.length > 0) log(['To review:', ...notices].join('\n  '));
  log(`Updated ${dataDirectory} and ${outputDirectory}.`);
}
