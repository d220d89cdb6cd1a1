/** Runs asynchronous tasks one at a time, in call order. A rejected task does not affect later ones. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => {});
    return result;
  }
}
