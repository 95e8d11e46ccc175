import type { RowLocation } from './schema';

export type Problem = RowLocation & { cause: string };

const MAX_LISTED_PROBLEMS = 50;

export function createProblem(row: { location: RowLocation }, cause: string): Problem {
  return { ...row.location, cause };
}

function formatProblems(problems: readonly Problem[]): string {
  const lines = problems
    .slice(0, MAX_LISTED_PROBLEMS)
    .map(({ fileName, rowNumber, cause }) => `${fileName}, row ${rowNumber}: ${cause}`);
  if (problems.length > lines.length) lines.push(`and ${problems.length - lines.length} more`);
  return lines.join('\n');
}

export class InvalidTablesError extends Error {
  readonly problems: readonly Problem[];

  constructor(problems: readonly Problem[]) {
    super(formatProblems(problems));
    this.name = 'InvalidTablesError';
    this.problems = problems;
  }
}
