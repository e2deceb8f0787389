/** Whether this process runs without the JIT, as the phone's engine does. */
export const IS_JITLESS = process.execArgv.includes('--jitless');

/**
 * Runs `task` `runCount` times and returns the median wall-clock duration.
 *
 * @template Result
 * @param {() => Result | Promise<Result>} task
 * @param {number} runCount
 * @returns {Promise<{ milliseconds: number, result: Result }>}
 */
export async function measureMedianDuration(task, runCount) {
  const durations = [];
  let result;
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    const startTime = performance.now();
    result = await task();
    durations.push(performance.now() - startTime);
  }
  return { milliseconds: durations.sort((first, second) => first - second)[Math.floor(runCount / 2)], result };
}
