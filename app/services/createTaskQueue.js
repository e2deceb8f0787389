/**
 * Creates a function that runs tasks one at a time, in call order. A failed task rejects only its own promise.
 *
 * @returns {<Result>(task: () => Promise<Result>) => Promise<Result>}
 */
export function createTaskQueue() {
  let lastTaskPromise = Promise.resolve();
  return function enqueueTask(task) {
    const runTask = () => task();
    lastTaskPromise = lastTaskPromise.then(runTask, runTask);
    return lastTaskPromise;
  };
}
