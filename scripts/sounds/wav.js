const HEADER_BYTES = 44;
const FULL_SCALE = 32_767;

/** Samples from -1 to 1 as a mono, 16-bit WAV file. A sample beyond that range throws. */
export function encodeWav(samples, rateHz) {
  const file = Buffer.alloc(HEADER_BYTES + 2 * samples.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Length of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(rateHz, 24);
  file.writeUInt32LE(2 * rateHz, 28); // Bytes a second
  file.writeUInt16LE(2, 32); // Bytes a sample
  file.writeUInt16LE(16, 34); // Bits a sample
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, i) => file.writeInt16LE(Math.round(sample * FULL_SCALE), HEADER_BYTES + 2 * i));
  return file;
}
