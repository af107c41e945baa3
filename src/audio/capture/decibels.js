/** Levels are dBFS of the mean square, clamped at this value so that silence stays finite. */
export const SILENCE_DB = -100;

export const powerToDb = power => Math.max(SILENCE_DB, 10 * Math.log10(power));

export const dbToGain = db => 10 ** (db / 20);

/** Returns the mean square of `samples`. */
export function measurePower(samples) {
  const {length} = samples;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    sum += sample * sample;
  }
  return sum / length;
}
