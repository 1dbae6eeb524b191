/** Runs asynchronous tasks one at a time, in the order of their submission. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** Settles as `task` does. A rejection does not affect later tasks. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
