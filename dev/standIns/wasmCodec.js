const FORMAT = {sampleRate: 48000, channels: 1};
const ENCODER_POOL_SIZE = 16;
const DECODER_POOL_SIZE = 64;
const DEFAULT_SETTINGS = {bitrate: 40000, expectedLossPercent: 0};
const SILENT_PCM = new Float32Array(1920);
const SILENT_PACKET = Uint8Array.of(0xf8, 0xff, 0xfe);

/** libopus-wasm is an ES module only, so Jest and Babel's require hook leave it to Node's own loader. */
async function importLibopus() {
  if (!globalThis.process?.versions?.node) {
    return import('libopus-wasm');
  }
  const {createRequire} = process.getBuiltinModule('node:module');
  return createRequire(__filename)(
    '../../node_modules/libopus-wasm/dist/index.js',
  );
}

/** libopus-wasm creates instances asynchronously and the codec service synchronously, so they are created ahead. */
async function createPool(size, createInstance) {
  const instances = await Promise.all(
    Array.from({length: size}, createInstance),
  );
  return {
    acquire() {
      if (instances.length === 0) {
        throw new RangeError(`more than ${size} Opus instances in one task`);
      }
      if (instances.length <= size / 2) {
        createInstance().then(instance => instances.push(instance));
      }
      return instances.shift();
    },
    release: instance => instances.push(instance),
  };
}

function createEncoder(pool) {
  let opus = pool.acquire();
  const encoder = {
    configure({bitrate, expectedLossPercent}) {
      opus.setBitrate(Math.round(bitrate));
      opus.setPacketLossPercent(Math.round(expectedLossPercent));
      opus.setVbr(expectedLossPercent > 0);
    },
    encode: pcm => opus.encodeFloat(pcm, {frameSize: pcm.length}),
    close() {
      if (opus) {
        // The package lacks OPUS_RESET_STATE; silence displaces the history instead.
        encoder.encode(SILENT_PCM);
        pool.release(opus);
        opus = null;
      }
    },
  };
  encoder.configure(DEFAULT_SETTINGS);
  return encoder;
}

function createDecoder(pool, isOpusError) {
  let opus = pool.acquire();

  function decodeInto(output, packet, options) {
    if (packet?.length === 0) {
      return 0;
    }
    try {
      const pcm = opus.decodeFloat(packet, options);
      output.set(pcm);
      return pcm.length;
    } catch (error) {
      if (isOpusError(error)) {
        return 0;
      }
      throw error;
    }
  }

  return {
    decode: (packet, output) => decodeInto(output, packet),
    decodeFec: (nextPacket, output, sampleCount) =>
      decodeInto(output, nextPacket, {decodeFec: true, frameSize: sampleCount}),
    conceal: (output, sampleCount) =>
      decodeInto(output, null, {frameSize: sampleCount}),
    close() {
      if (opus) {
        opus.decodeFloat(SILENT_PACKET);
        opus.decodeFloat(SILENT_PACKET);
        pool.release(opus);
        opus = null;
      }
    },
  };
}

/** The codec service on libopus compiled to WebAssembly, for Node and the browser. */
export async function createWasmCodec() {
  const libopus = await importLibopus();
  const encoderPool = await createPool(ENCODER_POOL_SIZE, () =>
    libopus.createEncoder({
      ...FORMAT,
      application: libopus.Application.Voip,
      signal: libopus.Signal.Voice,
      complexity: 8,
      fec: true,
      vbrConstraint: true,
    }),
  );
  const decoderPool = await createPool(DECODER_POOL_SIZE, () =>
    libopus.createDecoder(FORMAT),
  );
  return {
    createEncoder: () => createEncoder(encoderPool),
    createDecoder: () => createDecoder(decoderPool, libopus.isOpusError),
  };
}
