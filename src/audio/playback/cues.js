const tone = (frequencyHz, durationMs) => ({
  startHz: frequencyHz,
  endHz: frequencyHz,
  durationMs,
});
const sweep = (startHz, endHz, durationMs) => ({startHz, endHz, durationMs});
const squelch = durationMs => ({isNoise: true, durationMs});
const rest = durationMs => ({isRest: true, durationMs});
const repeat = (count, ...notes) => Array(count).fill(notes).flat();

/**
 * The notes of each cue. They lie between 600 and 2,400 Hz: above most wind
 * noise, and inside the band of a hands-free headset. Cues differ in rhythm as
 * well as in pitch, since wind masks timbre first.
 */
export const CUES = {
  key: [tone(1200, 30), tone(1800, 50)],
  unkey: [tone(1400, 40), squelch(90)],
  blocked: repeat(2, tone(620, 110), rest(50)),
  linkLost: [tone(1320, 220), tone(880, 340)],
  linkRestored: [tone(880, 220), tone(1320, 340)],
  retriesStopped: [
    tone(1320, 200),
    rest(60),
    tone(990, 200),
    rest(60),
    tone(660, 700),
  ],
  rejoinFailed: repeat(3, tone(1100, 120), tone(780, 120)),
  serverMuted: [
    tone(700, 450),
    rest(90),
    tone(700, 90),
    rest(60),
    tone(700, 90),
  ],
  riderLost: [sweep(2000, 1100, 200)],
  riderBack: [sweep(1100, 2000, 200)],
  routeLost: repeat(3, sweep(1500, 700, 90), rest(50)),
  routeRestored: repeat(3, sweep(700, 1500, 90), rest(50)),
  openKey: repeat(4, tone(2300, 50), rest(70)),
};
