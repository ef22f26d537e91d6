import deburr from 'lodash/deburr';

const BEYOND_ASCII = /[^ -~]/;
const NUMBER = /0*(\d+)/;
const DIGIT = /^\p{Nd}$/u;

/** Unicode keeps each script's digits in a run from 0 to 9. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
  return String(before % 10);
}

export function withAsciiDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, digitValue);
}

/** Accents, the vowel marks of Hebrew and Arabic, and what takes no room. In other scripts, a mark makes another letter. */
const IGNORED_MARKS =
  /\p{Cf}|[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\u0640|\u0670/gu;

/** Without case and accents, in any script. Upper case comes first, as it joins the dotless i with i, and ß with ss. */
export function folded(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  const bare = text
    .replace(/[‘’ʼ´]/g, "'")
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .normalize('NFC');
  return withAsciiDigits(deburr(bare).replace(/ς/g, 'σ'));
}

/** For comparing paths: a phone's storage ignores letter case, and apps write accents composed or not. */
export const caseless = (text: string): string => text.toUpperCase().toLowerCase().normalize('NFC');

/** Keys in the order of their code units are names in natural order: each number is led by its length. */
export function naturalKey(foldedName: string): string {
  // Splitting and joining is several times faster than replacing through a function. Every other part is a number.
  const parts = foldedName.split(NUMBER);
  for (let at = 1; at < parts.length; at += 2)
    parts[at] = `0${String.fromCharCode(parts[at]?.length ?? 0)}${parts[at]}`;
  return parts.join('');
}

// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]/g;

/** Control characters, and those that turn text around, as marks, so that no name can pass for another, or for a line of other text. */
export function visibleName(name: string): string {
  return name.replace(
    INVISIBLE,
    mark => `[U+${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}]`,
  );
}

const TRASHED = /^\.trashed-\d+-(?=.)/i;

/** The file is in Android's own bin. */
export const isTrashedName = (name: string): boolean => TRASHED.test(name);

/** The name that a file had before it went there. */
export const untrashedName = (name: string): string => name.replace(TRASHED, '');
