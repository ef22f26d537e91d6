import { withAsciiDigits } from '../fileIndex/rules/names';

/** Which copy of a duplicate group stays. */
export const KEEP_RULES = ['newest', 'originals'] as const;

export type KeepRule = (typeof KEEP_RULES)[number];

export interface Thresholds {
  largeFileMB: number;
  oldFileDays: number;
}

export interface Range {
  min: number;
  max: number;
}

export const THRESHOLD_RANGES: Record<keyof Thresholds, Range> = {
  largeFileMB: { min: 10, max: 2000 },
  oldFileDays: { min: 30, max: 1095 },
};

/** Digits of any script, with spaces around them. "1.000" and "1,5" mean different things by country: null. */
export function parseThreshold(text: string, { min, max }: Range): number | null {
  const digits = withAsciiDigits(text.trim());
  const value = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return value >= min && value <= max ? value : null;
}
