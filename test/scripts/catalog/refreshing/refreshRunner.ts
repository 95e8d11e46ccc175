import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { readTables } from '../../../../scripts/catalog/dataDirectory';
import { runRefresh } from '../../../../scripts/catalog/refreshing/runRefresh';
import { REGION_IDS } from '../../../../src/domain/regions';
import { createDataDirectory, createTemporaryDirectory } from '../syntheticTables';

export function createDirectories(overrides = {}) {
  return {
    dataDirectory: createDataDirectory({
      sources: ['synthetic', 'overpass', 'openskidata', 'exchange-api'].map((id) => ({ id })),
      ...overrides,
    }),
    outputDirectory: createTemporaryDirectory(),
    checkpointDirectory: createTemporaryDirectory(),
  };
}

export function readDataFiles({ dataDirectory }) {
  return Object.fromEntries(
    readdirSync(dataDirectory).map((fileName) => [
      fileName,
      readFileSync(path.join(dataDirectory, fileName), 'utf8'),
    ]),
  );
}

/** Runs `refresh` in this process. Delays are recorded instead of awaited. */
export async function runInProcess(refresh, server, directories, regionIds = REGION_IDS) {
  const lines = [];
  const delaysMs = [];
  await runRefresh(refresh, {
    ...directories,
    url: server.url,
    regionIds,
    log: (line) => lines.push(line),
    sleep: async (durationMs) => delaysMs.push(durationMs),
  });
  return { output: lines.join('\n'), delaysMs, tables: readTables(directories.dataDirectory) };
}

/** Always passes `--url`, so that no test reaches a public service. */
export function spawnCommand(commandArguments, server, directories) {
  return spawn(process.execPath, [
    '--import=tsx',
    'scripts/catalog/refresh.ts',
    ...commandArguments,
    `--url=${server.url}`,
    `--data-directory=${directories.dataDirectory}`,
    `--output-directory=${directories.outputDirectory}`,
    `--checkpoint-directory=${directories.checkpointDirectory}`,
  ]);
}

export async function runCommand(commandArguments, server, directories) {
  const child = spawnCommand(commandArguments, server, directories);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode };
}
