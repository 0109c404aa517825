/**
 * Returns `enqueueTask(task)`, which runs async tasks one at a time, in call
 * order. A task that rejects does not block the tasks after it.
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(() => task());
    // Discarding the value keeps the queue from retaining a large result.
    lastTask = result.then(
      () => {},
      () => {},
    );
    return result;
  };
}
