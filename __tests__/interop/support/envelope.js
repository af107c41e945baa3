const WINDOW_SAMPLE_COUNT = 960;
const HOP_SAMPLE_COUNT = 240;

function computeEnvelope(samples) {
  const envelope = [];
  for (
    let start = 0;
    start + WINDOW_SAMPLE_COUNT <= samples.length;
    start += HOP_SAMPLE_COUNT
  ) {
    envelope.push(
      Math.hypot(...samples.subarray(start, start + WINDOW_SAMPLE_COUNT)),
    );
  }
  return envelope;
}

function subtractMean(values) {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return values.map(value => value - mean);
}

/**
 * Returns the highest correlation between the level of `source` and that of any part of `recording`.
 * Both clients filter and level speech, so samples cannot be compared.
 */
export function getEnvelopeCorrelation(source, recording) {
  const expected = subtractMean(computeEnvelope(source));
  const envelope = computeEnvelope(recording);
  let highest = 0;
  for (let start = 0; start + expected.length <= envelope.length; start++) {
    const actual = subtractMean(envelope.slice(start, start + expected.length));
    const product = actual.reduce(
      (sum, value, index) => sum + value * expected[index],
      0,
    );
    highest = Math.max(
      highest,
      product / (Math.hypot(...actual) * Math.hypot(...expected)) || 0,
    );
  }
  return highest;
}
