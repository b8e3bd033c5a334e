export interface Mutex {
  /** Runs `task` after every earlier task has settled. Not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createMutex(): Mutex {
  let previousTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = previousTask.then(task, task);
      previousTask = result;
      return result;
    },
  };
}
