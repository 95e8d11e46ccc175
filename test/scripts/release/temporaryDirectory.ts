import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const parentDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), 'release-test-')));

afterAll(() => rmSync(parentDirectory, { recursive: true }));

export function writeFiles(directory, contentByPath) {
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}

/** The directory is deleted after the last test of the importing file. */
export function createTemporaryDirectory(contentByPath = {}) {
  const directory = mkdtempSync(path.join(parentDirectory, 'case-'));
  writeFiles(directory, contentByPath);
  return directory;
}
