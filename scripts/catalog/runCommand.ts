/** Includes each `cause`, since `fetch` reports every network error as "fetch failed". */
function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${formatError(error.cause)}` : error.message;
}

/** If `command` throws, prints the error without a stack trace and sets exit code 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(formatError(error));
    process.exitCode = 1;
  }
}
