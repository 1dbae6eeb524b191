/** A computation that yields wherever its caller may interrupt it. */
export type Task<Result> = Generator<void, Result>;

/** Awaited after each small unit of work. A rejection ends the work. */
export type Checkpoint = () => Promise<void> | void;

export async function runTask<Result>(
  task: Task<Result>,
  checkpoint: Checkpoint,
): Promise<Result> {
  for (;;) {
    const { done, value } = task.next();
    if (done) return value;
    await checkpoint();
  }
}

export function runTaskSync<Result>(task: Task<Result>): Result {
  for (;;) {
    const { done, value } = task.next();
    if (done) return value;
  }
}
