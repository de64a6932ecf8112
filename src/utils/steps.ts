/** A long computation. It yields wherever its caller may let other tasks run. */
export type Steps<Result> = Generator<void, Result, void>;

export const runSteps = <Result>(steps: Steps<Result>): Result => {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};

/** Runs each step in a task of its own. */
export const runStepsInTasks = async <Result>(
  steps: Steps<Result>,
  yieldToEventLoop: () => Promise<void>,
): Promise<Result> => {
  let step = steps.next();
  while (!step.done) {
    await yieldToEventLoop();
    step = steps.next();
  }
  return step.value;
};
