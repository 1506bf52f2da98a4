export interface TaskQueue {
  /**
   * Runs `task` after every earlier task has settled. If a task with the same `key` has not
   * started yet, the call shares its result instead.
   */
  runTask(task: () => Promise<void>, key?: string): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  const waitingTasks = new Map<string | symbol, Promise<void>>();
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    runTask(task, key) {
      const taskKey = key ?? Symbol();
      let result = waitingTasks.get(taskKey);
      if (result === undefined) {
        result = lastTask.then(() => {
          waitingTasks.delete(taskKey);
          return task();
        });
        waitingTasks.set(taskKey, result);
        lastTask = Promise.allSettled([result]);
      }
      return result;
    },
  };
}
