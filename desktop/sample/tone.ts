const RATE = 8000;

/** A WAV file of a few rising notes. */
export function tone(seconds: number): Buffer {
  const samples = Buffer.from(
    Array.from({ length: RATE * seconds }, (_, at) => {
      const hertz = 330 * 2 ** (Math.floor((at / RATE) * 2) / 6);
      return 128 + 20 * Math.sin((2 * Math.PI * hertz * at) / RATE);
    }),
  );
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.length, 4);
  // The format's length; uncompressed and one channel; samples and bytes a second; one byte and 8 bits a sample.
  [16, 0x10001, RATE, RATE, 0x80001].forEach((word, at) => header.writeUInt32LE(word, 16 + 4 * at));
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
