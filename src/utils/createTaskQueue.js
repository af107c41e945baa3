/** Returns `enqueue(task)`, which runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The caller handles the rejection; it must not stop later tasks.
    lastTask = result.catch(() => {});
    return result;
  };
}
