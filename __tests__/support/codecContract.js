const PACKET_SAMPLES = 960;

/** A 150 Hz harmonic tone with a syllable-rate envelope, which Opus treats as speech. */
function createVoicedPcm(packetIndex, sampleCount = PACKET_SAMPLES) {
  return Float32Array.from({length: sampleCount}, (_, index) => {
    const timeS = (packetIndex * sampleCount + index) / 48000;
    const phase = 2 * Math.PI * 150 * timeS;
    const envelope = 0.15 + 0.1 * Math.sin(2 * Math.PI * 4 * timeS);
    return envelope * (Math.sin(phase) + 0.5 * Math.sin(3 * phase));
  });
}

/** Three seconds of "ah" at 110 Hz: a sawtooth through three formant resonators. */
function createVowel() {
  const samples = Float32Array.from(
    {length: 3 * 48000},
    (_, index) => 0.03 * (1 - 2 * (((index * 110) / 48000) % 1)),
  );
  const radius = Math.exp((-Math.PI * 80) / 48000);
  for (const formantHz of [730, 1090, 2440]) {
    const first = 2 * radius * Math.cos((2 * Math.PI * formantHz) / 48000);
    const second = -(radius ** 2);
    samples.forEach((sample, index) => {
      samples[index] =
        (1 - first - second) * sample +
        first * (samples[index - 1] ?? 0) +
        second * (samples[index - 2] ?? 0);
    });
  }
  return samples;
}

const getRms = pcm =>
  Math.sqrt(pcm.reduce((sum, sample) => sum + sample ** 2, 0) / pcm.length);

/** The behaviour that the native codec and its WebAssembly stand-in share. */
export function describeCodecContract(createCodec) {
  let encoder;
  let decoder;
  let output;

  beforeEach(async () => {
    const codec = await createCodec();
    encoder = codec.createEncoder();
    decoder = codec.createDecoder();
    output = new Float32Array(5760);
  });

  afterEach(() => {
    encoder.close();
    decoder.close();
  });

  const encodePackets = packetCount =>
    Array.from({length: packetCount}, (_, index) =>
      encoder.encode(createVoicedPcm(index)),
    );

  const decodePackets = packets =>
    packets.forEach(packet => decoder.decode(packet, output));

  test.each([960, 1920])('round-trips a packet of %d samples', sampleCount => {
    const packet = encoder.encode(createVoicedPcm(0, sampleCount));

    expect(decoder.decode(packet, output)).toBe(sampleCount);
  });

  test('preserves the level of the input', () => {
    decodePackets(encodePackets(16));

    const ratio =
      getRms(output.subarray(0, PACKET_SAMPLES)) / getRms(createVoicedPcm(15));
    expect(ratio).toBeGreaterThan(0.75);
    expect(ratio).toBeLessThan(1.25);
  });

  test('keeps the level of a sustained vowel while it adds FEC', () => {
    encoder.configure({bitrate: 25000, expectedLossPercent: 8});
    const vowel = createVowel();
    const levels = [];

    for (let start = 0; start < vowel.length; start += PACKET_SAMPLES) {
      const pcm = vowel.subarray(start, start + PACKET_SAMPLES);
      decoder.decode(encoder.encode(pcm), output);
      levels.push(getRms(output.subarray(0, PACKET_SAMPLES)));
    }

    expect(Math.min(...levels.slice(2)) / getRms(vowel)).toBeGreaterThan(0.5);
  });

  function measureBitrate(settings) {
    encoder.configure(settings);
    const oneSecond = encodePackets(50);
    return 8 * oneSecond.reduce((sum, {length}) => sum + length, 0);
  }

  test('stays within the configured bitrate', () => {
    expect(
      measureBitrate({bitrate: 16000, expectedLossPercent: 0}),
    ).toBeLessThanOrEqual(16000);
  });

  test('exceeds the bitrate with FEC by less than the headroom of a UDP link', () => {
    expect(
      measureBitrate({bitrate: 16000, expectedLossPercent: 20}),
    ).toBeLessThan(16000 * 1.25);
  });

  test('recovers a lost packet from the redundancy in the next one', () => {
    encoder.configure({bitrate: 32000, expectedLossPercent: 20});
    const packets = encodePackets(17);

    // A decoder without history conceals with silence, so any signal is redundancy.
    const sampleCount = decoder.decodeFec(packets[16], output, PACKET_SAMPLES);

    expect(sampleCount).toBe(PACKET_SAMPLES);
    expect(getRms(output.subarray(0, PACKET_SAMPLES))).toBeGreaterThan(0.005);
  });

  test('conceals a lost packet with a continuation of the signal', () => {
    decodePackets(encodePackets(16));
    output.fill(0);

    expect(decoder.conceal(output, 480)).toBe(480);
    expect(getRms(output.subarray(0, 480))).toBeGreaterThan(0.02);
  });

  test.each([
    ['a corrupt', Uint8Array.of(0xff, 0xff, 0xff)],
    ['an empty', new Uint8Array(0)],
  ])('returns 0 for %s packet', (_, packet) => {
    expect(decoder.decode(packet, output)).toBe(0);
  });

  test('decodes a packet that is a view into a larger buffer', () => {
    const [packet] = encodePackets(1);
    const datagram = new Uint8Array(packet.length + 8).fill(0xff);
    datagram.set(packet, 4);

    expect(decoder.decode(datagram.subarray(4, -4), output)).toBe(960);
  });
}
