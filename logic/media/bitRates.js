/** Bits per second. A recording of the longest duration stays well below its size limit. */
export const VIDEO_BIT_RATE = 4_000_000;
export const VOICE_BIT_RATE = 64_000;
