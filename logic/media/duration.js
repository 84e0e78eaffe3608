/** Returns `m:ss`. */
export function formatDuration(durationSec) {
  const seconds = String(Math.floor(durationSec % 60)).padStart(2, '0');
  return `${Math.floor(durationSec / 60)}:${seconds}`;
}
