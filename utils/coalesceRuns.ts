/** Returns a function that runs `task`, never concurrently. Calls made during a run share one further run. */
export function coalesceRuns<Argument>(
  task: (argument: Argument) => Promise<void>,
): (argument: Argument) => Promise<void> {
  let currentRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  return (argument) => {
    function startRun(): Promise<void> {
      nextRun = null;
      return task(argument);
    }
    nextRun ??= currentRun.then(startRun, startRun);
    currentRun = nextRun;
    return nextRun;
  };
}
