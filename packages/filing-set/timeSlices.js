// Long work shares the JavaScript thread with rendering and touches, so it runs in time slices.

// A timer on a phone fires on the next frame, so shorter slices would spend much of the time waiting.
const TIME_SLICE_MILLISECONDS = 40;

let sliceStartTime = 0;

/**
 * @returns {boolean} Whether the caller should yield before it does more work.
 */
export function isTimeSliceExpired() {
  return performance.now() - sliceStartTime >= TIME_SLICE_MILLISECONDS;
}

/**
 * Lets the event loop run if the current time slice has expired.
 *
 * @returns {Promise<void>}
 */
export async function yieldToEventLoop() {
  if (isTimeSliceExpired()) {
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartTime = performance.now();
  }
}
