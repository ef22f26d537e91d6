import type { Thresholds } from '../junk/rules/Criteria';

export const LANGUAGE_CHOICES = ['system', 'en', 'es'] as const;

export interface Range {
  min: number;
  max: number;
}

export const THRESHOLD_RANGES: Record<keyof Thresholds, Range> = {
  largeFileMB: { min: 10, max: 2000 },
  oldFileDays: { min: 30, max: 1095 },
};

const DIGITS = /^\p{Nd}+$/u;

/** Unicode keeps each script's digits in a run from 0 to 9. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGITS.test(String.fromCodePoint(code - before - 1))) before++;
  return before % 10;
}

/** Digits of any script, with spaces around them. "1.000" and "1,5" mean different things by country: null. */
export function parseThreshold(text: string, { min, max }: Range): number | null {
  const digits = text.trim();
  if (!DIGITS.test(digits)) return null;
  const value = Number([...digits].map(digitValue).join(''));
  return value >= min && value <= max ? value : null;
}
