/** Creates a running clock that a test can move. */
export function createTestClock() {
  let offsetMilliseconds = 0;
  return {
    now: () => new Date(Date.now() + offsetMilliseconds),
    set(instant) {
      offsetMilliseconds = new Date(instant) - Date.now();
    },
    advance(milliseconds) {
      offsetMilliseconds += milliseconds;
    },
  };
}
