type Executor = (resolve: () => void, reject: (error: unknown) => void) => void;

/**
 * Like `new Promise(executor)`, but also resolves when `signal` aborts. If it
 * has already aborted, `executor` does not run.
 */
export async function waitUnlessAborted(
  signal: AbortSignal,
  executor: Executor,
): Promise<void> {
  if (signal.aborted) {
    return;
  }
  let handleAbort = () => {};
  try {
    await new Promise<void>((resolve, reject) => {
      handleAbort = () => resolve();
      signal.addEventListener('abort', handleAbort);
      executor(resolve, reject);
    });
  } finally {
    signal.removeEventListener('abort', handleAbort);
  }
}
