import path from 'node:path';

/** npm runs scripts in the package root and keeps the caller's in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

/** Prints the message alone, and makes the process exit with status 1. */
export function reportFailure(error: Error): void {
  console.error(error.message);
  process.exitCode = 1;
}
