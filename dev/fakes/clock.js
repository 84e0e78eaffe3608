/** Returns a clock that stands at `isoTime` until it is set or advanced. */
export function createFakeClock(isoTime = '2027-01-22T13:12:00Z') {
  let now = Date.parse(isoTime);
  return {
    getNow: () => now,
    setTime(newIsoTime) {
      now = Date.parse(newIsoTime);
    },
    advanceTime(durationMs) {
      now += durationMs;
    },
  };
}
