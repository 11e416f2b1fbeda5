/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    // A failure belongs to the caller of that task and does not affect the next one.
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
