import { withAsciiDigits } from '../../fileIndex/rules/names';

export const BYTES_PER_GB = 1e9;

export const USUAL_GB = [1, 2, 5, 10, 20];

export const MAX_GB = 2000;

/**
 * The bytes of a typed amount, in gigabytes unless it ends in MB. It takes digits of any script, and a point or a comma
 * before up to two decimals. Three would be a thousands mark in half the world.
 */
export function parseAmount(text: string): number | null {
  const typed = withAsciiDigits(text.normalize('NFKC')).trim();
  const [, whole, decimals = '', unit = ''] =
    /^(\d*)(?:[.,٫](\d{0,2}))?\s*(gb?|go|mb?|mo)?$/i.exec(typed) ?? [];
  const bytes = Math.round(
    Number(`${whole}.${decimals}`) * (/^m/i.test(unit) ? 1e6 : BYTES_PER_GB),
  );
  return bytes > 0 && bytes <= MAX_GB * BYTES_PER_GB ? bytes : null;
}
