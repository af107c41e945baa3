const NO_PACKET = new Uint8Array(0);

function createEncoder(binding) {
  const id = binding.createEncoder();
  return {
    configure: ({bitrate, expectedLossPercent}) =>
      binding.configureEncoder(
        id,
        Math.round(bitrate),
        Math.round(expectedLossPercent),
      ),
    encode: pcm => new Uint8Array(binding.encode(id, pcm)),
    close: () => binding.close(id),
  };
}

function createDecoder(binding) {
  const id = binding.createDecoder();
  return {
    decode: (packet, output) => binding.decode(id, packet, output),
    decodeFec: (nextPacket, output, sampleCount) =>
      nextPacket.length === 0
        ? 0
        : binding.recover(id, nextPacket, output, sampleCount),
    conceal: (output, sampleCount) =>
      binding.recover(id, NO_PACKET, output, sampleCount),
    close: () => binding.close(id),
  };
}

export function createCodec(binding) {
  return {
    createEncoder: () => createEncoder(binding),
    createDecoder: () => createDecoder(binding),
  };
}
