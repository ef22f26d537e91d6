import { createCipheriv, createHash } from 'node:crypto';

export interface Seeded {
  bytes(count: number): Buffer;
  /** A whole number, `max` left out. */
  between(min: number, max: number): number;
}

/** The same seed gives the same bytes: AES in counter mode is a fast, repeatable source. */
export function seeded(seed: number): Seeded {
  const key = createHash('sha256').update(String(seed)).digest();
  const cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  const bytes = (count: number): Buffer => cipher.update(Buffer.alloc(count));
  return {
    bytes,
    between: (min, max) => Math.floor(min + (bytes(4).readUInt32LE() / 2 ** 32) * (max - min)),
  };
}
