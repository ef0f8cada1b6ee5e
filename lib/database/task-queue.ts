/** Runs asynchronous tasks one at a time, in the order of submission. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the failure through `result`. Later tasks run regardless.
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Also waits for the tasks that are submitted as soon as an earlier one has finished. */
  async waitUntilIdle(): Promise<void> {
    let awaitedTask: Promise<unknown>;
    do {
      awaitedTask = this.lastTask;
      await awaitedTask;
      await new Promise((resolve) => setTimeout(resolve, 0));
    } while (awaitedTask !== this.lastTask);
  }
}
