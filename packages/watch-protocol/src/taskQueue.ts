/** Runs tasks one at a time, in order. A rejected task does not stop later ones. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
