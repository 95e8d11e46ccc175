import { spawnSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from './temporaryDirectory';

const LINT_CONFIG_PATHS = ['eslint.config.js', 'package.json', 'scripts/lint', 'tsconfig.json'];

const IMPORTED_FILES = {
  'dev/target.ts': 'export const value = 1;',
  'test/target.ts': 'export const value = 1;',
  'src/ports.ts': 'export type Port = string;',
  'src/adapters/target.ts': 'export const value = 1;',
  'src/catalog/target.ts': 'export const value = 1;',
  'src/domain/target.ts': 'export const value = 1;',
  'src/domain/cycleEnd.ts': "export { value } from './cycleStart'; export const end = 1;",
  'src/state/target.ts': 'export const value = 1;',
  'src/ui/target.ts': 'export const value = 1;',
};

const VIOLATIONS_BY_RULE = {
  'import/no-restricted-paths': {
    'scripts/catalog/importsState.ts': "import '../../src/state/target';",
    'src/App.tsx': "import './adapters/target';",
    'src/adapters/importsState.ts': "import '../state/target';",
    'src/catalog/importsState.ts': "import '../state/target';",
    'src/domain/importsPorts.ts': "export type { Port } from '../ports';",
    'src/i18n/importsUi.ts': "import '../ui/target';",
    'src/importsDev.ts': "import '../dev/target';",
    'src/importsTestLazily.ts': "void import('../test/target');",
    'src/screens/importsCatalog.ts': "import '../catalog/target';",
    'src/state/importsAdapters.ts': "import '../adapters/target';",
    'src/ui/importsState.ts': "import '../state/target';",
  },
  'import/no-cycle': {
    'src/domain/cycleStart.ts': "import { end } from './cycleEnd'; export const value = end;",
  },
  'import/no-nodejs-modules': { 'dev/importsNode.ts': "import 'node:fs';" },
  'no-restricted-globals': { 'src/devFlag.ts': 'export const isDevelopment = __DEV__;' },
  'no-restricted-imports': {
    'src/domain/importsLodash.ts': "export { clamp } from 'lodash';",
    'src/domain/importsReact.ts': "export { useState } from 'react';",
    'src/ui/importsLucide.ts': "export { Star } from 'lucide-react-native';",
  },
  'no-restricted-properties': {
    'dev/toSorted.ts': '[2, 1].toSorted();',
    'src/formatRange.ts': 'new Intl.DateTimeFormat().formatRange(0, 1);',
    'src/listFormat.ts': 'new Intl.ListFormat();',
    'src/localeCompare.ts': "'a'.localeCompare('b');",
    'src/mapGroupBy.ts': 'Map.groupBy([1], String);',
    'src/objectGroupBy.ts': 'Object.groupBy([1], String);',
    'src/relativeTimeFormat.ts': 'new Intl.RelativeTimeFormat();',
    'src/segmenter.ts': 'new Intl.Segmenter();',
  },
  'hermes/no-iterator-helpers': {
    'src/chainedIterator.ts': 'new Set([1]).values().map(String);',
    'src/iteratorFrom.ts': 'Iterator.from([1]);',
    'src/storedIterator.ts': 'const keys = new Map().keys(); keys.some(Boolean);',
  },
  '@typescript-eslint/explicit-function-return-type': {
    'src/noReturnType.ts': 'export function getCount() { return 1; }',
  },
  '@typescript-eslint/no-floating-promises': { 'src/floatingPromise.ts': 'Promise.resolve();' },
};

const VALID_FILES = {
  'scripts/catalog/importsDomain.ts': "import '../../src/domain/target';",
  'src/arrayMethods.ts': '[...new Set([1]).values()].map(String); Object.keys({}).map(String);',
  'src/domain/importsLodashFunction.ts': "import 'lodash/clamp';",
  'src/index.tsx': "import './adapters/target';",
  'src/screens/importsState.ts': "import '../state/target';",
  'src/ui/importsPorts.ts': "export type { Port } from '../ports';",
  'test/noReturnType.ts': 'export function getCount() { return 1; }',
};

const violations = Object.entries(VIOLATIONS_BY_RULE).flatMap(([ruleId, files]) =>
  Object.keys(files).map((filePath) => ({ ruleId, filePath })),
);

/** Lints a project made of the given files with this repository's configuration. */
function lintProject(contentByPath) {
  const directory = createTemporaryDirectory(contentByPath);
  for (const configPath of LINT_CONFIG_PATHS) {
    cpSync(configPath, path.join(directory, configPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));

  const { stdout, stderr } = spawnSync('node_modules/.bin/eslint', ['--format', 'json'], {
    cwd: directory,
    encoding: 'utf8',
  });
  if (!stdout) throw new Error(`ESLint produced no report: ${stderr}`);
  return Object.fromEntries(
    JSON.parse(stdout).map(({ filePath, messages }) => [
      path.relative(directory, filePath),
      messages,
    ]),
  );
}

let messagesByPath;

beforeAll(() => {
  messagesByPath = lintProject(
    Object.assign({}, IMPORTED_FILES, VALID_FILES, ...Object.values(VIOLATIONS_BY_RULE)),
  );
});

test.each(violations)('$ruleId rejects $filePath', ({ ruleId, filePath }) => {
  expect(messagesByPath[filePath]).toContainEqual(expect.objectContaining({ ruleId }));
});

test.each(Object.keys(VALID_FILES))('accepts %s', (filePath) => {
  expect(messagesByPath[filePath]).toEqual([]);
});
