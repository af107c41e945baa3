export const parseHex = text => Uint8Array.from(Buffer.from(text, 'hex'));
export const formatHex = bytes => bytes && Buffer.from(bytes).toString('hex');
