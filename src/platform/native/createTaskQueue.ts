/** Returns a function that runs tasks one at a time, in call order. A rejected task does not affect later ones. */
export function createTaskQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();

  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
