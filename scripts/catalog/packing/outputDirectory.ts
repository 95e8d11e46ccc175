import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { PackedFiles } from './serializeCatalog';

export const DEFAULT_OUTPUT_DIRECTORY = 'src/catalog/packed';

/** Lists only shards, so that a mistaken `directory` never loses an unrelated file. */
function listObsoleteShards(directory: string, files: PackedFiles): string[] {
  const shardDirectory = path.join(directory, 'surroundings');
  if (!existsSync(shardDirectory)) return [];
  return readdirSync(shardDirectory)
    .filter((fileName) => /^surroundings-\d+\.json$/.test(fileName))
    .map((fileName) => `surroundings/${fileName}`)
    .filter((relativePath) => !files.has(relativePath));
}

function hasContent(filePath: string, content: string): boolean {
  // Git may check text files out with CRLF on Windows.
  return (
    existsSync(filePath) && readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n') === content
  );
}

/** Returns the relative paths that `writePackedFiles` would create, change or delete. */
export function listStaleFiles(directory: string, files: PackedFiles): string[] {
  const changedPaths = [...files]
    .filter(([relativePath, content]) => !hasContent(path.join(directory, relativePath), content))
    .map(([relativePath]) => relativePath);
  return [...changedPaths, ...listObsoleteShards(directory, files)];
}

export function writePackedFiles(directory: string, files: PackedFiles): void {
  for (const [relativePath, content] of files) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  for (const relativePath of listObsoleteShards(directory, files)) {
    rmSync(path.join(directory, relativePath));
  }
}
