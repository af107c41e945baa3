export const SAMPLE_RATE = 48000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;

/** A block is the unit of capture, of playback and of Mumble's frame numbers. */
export const BLOCK_MS = 10;
export const BLOCK_SIZE = BLOCK_MS * SAMPLES_PER_MS;
export const BLOCKS_PER_SECOND = 1000 / BLOCK_MS;

/** The longest Opus packet holds 120 ms. */
export const MAX_PACKET_SAMPLES = 120 * SAMPLES_PER_MS;

/** The device's queue rides out a JS thread that is busy for almost this long. */
export const OUTPUT_QUEUE_BLOCKS = 6;
