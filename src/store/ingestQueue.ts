/** Runs ingest tasks one after another, so that each starts from the events that the previous one stored. */
export const createIngestQueue = () => {
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    enqueueIngest: <Result>(
      runTask: () => Promise<Result>,
    ): Promise<Result> => {
      const task = lastTask.then(runTask, runTask);
      lastTask = task;
      return task;
    },
  };
};
