// A checkpoint holds one resort's survey until the tables are written, so that a run can resume.
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Survey } from './fetchPlaces';

function getCheckpointPath(directory: string, resortId: string): string {
  return path.join(directory, `lodging-${resortId}.json`);
}

export function readCheckpoint(directory: string, resortId: string): Survey | null {
  const filePath = getCheckpointPath(directory, resortId);
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as Survey) : null;
}

export function writeCheckpoint(directory: string, resortId: string, survey: Survey): void {
  const filePath = getCheckpointPath(directory, resortId);
  mkdirSync(directory, { recursive: true });
  // Renaming is atomic, so an interruption cannot leave a truncated checkpoint.
  writeFileSync(`${filePath}.tmp`, JSON.stringify(survey));
  renameSync(`${filePath}.tmp`, filePath);
}

export function deleteCheckpoints(directory: string, resortIds: readonly string[]): void {
  for (const resortId of resortIds) rmSync(getCheckpointPath(directory, resortId), { force: true });
}
