export const PROGRAMS = ['windowsProgram', 'linuxProgram', 'macProgram', 'dex'] as const;
export const INERT = ['pdf', 'document', 'image', 'video', 'audio'] as const;

/** What a file is by its bytes. `app` and some documents are known only from a ZIP's directory. */
export type Content =
  (typeof PROGRAMS)[number] | (typeof INERT)[number] | 'zip' | 'app' | 'unknown';

const hex = (text: string): string =>
  [...text].map(letter => letter.charCodeAt(0).toString(16).padStart(2, '0')).join('');

/** Each tests a header in hex. */
const SIGNATURES: [Content, RegExp][] = (
  [
    ['zip', `${hex('PK')}(0304|0506|0708)`],
    ['dex', `${hex('dex\n0')}3.3.00`],
    // In either byte order: an executable, or a shared object, which a modern program is too.
    ['linuxProgram', `7f${hex('ELF')}0[12](01.{20}0[23]00|02.{20}000[23])`],
    ['macProgram', 'c[ef]faedfe.{16}02000000|feedfac[ef].{16}00000002'],
    // Java classes start alike, but go on with a version from 45.
    ['macProgram', 'cafebabe0000000[1-9]0[01]0000'],
    ['pdf', `(efbbbf)?${hex('%PDF-')}`],
    ['document', `d0cf11e0a1b11ae1|${hex('{\\rtf')}`],
    [
      'image',
      `ffd8ff|89${hex('PNG')}|${hex('GIF8')}|49492a00|4d4d002a|${hex('RIFF')}.{8}${hex('WEBP')}`,
    ],
    ['image', `.{8}${hex('ftyp')}(${['heic', 'heix', 'mif1', 'avif'].map(hex).join('|')})`],
    [
      'audio',
      `${['ID3', 'OggS', 'fLaC', '#!AMR'].map(hex).join('|')}|${hex('RIFF')}.{8}${hex('WAVE')}|.{8}${hex('ftypM4A')}`,
    ],
    ['video', `.{8}${hex('ftyp')}|1a45dfa3|${hex('RIFF')}.{8}${hex('AVI ')}`],
  ] satisfies [Content, string][]
).map(([content, pattern]) => [content, new RegExp(`^(?:${pattern})`)]);

function littleEndian(header: string, offset: number, bytes: number): number {
  const digits = header.slice(offset * 2, (offset + bytes) * 2);
  return digits.length < bytes * 2
    ? NaN
    : parseInt((digits.match(/../g) ?? []).reverse().join(''), 16);
}

/** Where a file that starts like a Windows program says that its second header is. A note can start with "MZ" too. */
export function secondHeaderOffset(header: string, sizeBytes: number): number | null {
  const offset = header.startsWith('4d5a') ? littleEndian(header, 0x3c, 4) : NaN;
  return offset < Math.min(sizeBytes, 2 ** 31) ? offset : null;
}

const IS_LIBRARY = 0x2000;

export function contentOf(header: string, secondHeader: string | undefined): Content {
  if (secondHeader?.startsWith('50450000')) {
    // eslint-disable-next-line no-bitwise
    return littleEndian(secondHeader, 22, 2) & IS_LIBRARY ? 'unknown' : 'windowsProgram';
  }
  return SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0] ?? 'unknown';
}

export const isOneOf = (content: Content, contents: readonly Content[]): boolean =>
  contents.includes(content);
