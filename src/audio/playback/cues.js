const createTone = (frequencyHz, durationMs) => ({
  startHz: frequencyHz,
  endHz: frequencyHz,
  durationMs,
});
const createSweep = (startHz, endHz, durationMs) => ({
  startHz,
  endHz,
  durationMs,
});
const createSquelch = durationMs => ({isNoise: true, durationMs});
const createRest = durationMs => ({isRest: true, durationMs});
const repeatNotes = (count, ...notes) => Array(count).fill(notes).flat();

/**
 * The notes of each cue. They lie between 600 and 2,400 Hz: above most wind
 * noise, and inside the band of a hands-free headset. Cues differ in rhythm as
 * well as in pitch, since wind masks timbre first.
 */
export const CUES = {
  key: [createTone(1200, 30), createTone(1800, 50)],
  unkey: [createTone(1400, 40), createSquelch(90)],
  blocked: repeatNotes(2, createTone(620, 110), createRest(50)),
  linkLost: [createTone(1320, 220), createTone(880, 340)],
  linkRestored: [createTone(880, 220), createTone(1320, 340)],
  retriesStopped: [
    createTone(1320, 200),
    createRest(60),
    createTone(990, 200),
    createRest(60),
    createTone(660, 700),
  ],
  rejoinFailed: repeatNotes(3, createTone(1100, 120), createTone(780, 120)),
  serverMuted: [
    createTone(700, 450),
    createRest(90),
    createTone(700, 90),
    createRest(60),
    createTone(700, 90),
  ],
  riderLost: [createSweep(2000, 1100, 200)],
  riderBack: [createSweep(1100, 2000, 200)],
  routeLost: repeatNotes(3, createSweep(1500, 700, 90), createRest(50)),
  routeRestored: repeatNotes(3, createSweep(700, 1500, 90), createRest(50)),
  openKey: repeatNotes(4, createTone(2300, 50), createRest(70)),
};
