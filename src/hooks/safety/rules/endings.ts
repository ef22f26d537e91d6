import without from 'lodash/without';
import { extensionOf, extensionsOf } from '../../fileIndex/rules/kinds';

const WINDOWS_PROGRAMS = 'exe scr pif msi lnk'.split(' ');
const WINDOWS_SCRIPTS = 'bat cmd vbs vbe wsf hta'.split(' ');
const WINDOWS = [...WINDOWS_PROGRAMS, ...WINDOWS_SCRIPTS];
const UNSAFE = [...WINDOWS, 'ps1', 'jar', 'sh'];
/** Saved pages and projects are full of these. Only one that was downloaded by itself is worth a warning. */
const UNSAFE_IF_LOOSE = ['js', 'py'];
const INSTALLERS = extensionsOf('installer');
/** As patterns. The last is an installer to whose name a chat app has added a number. */
const RUNNABLE = [...INSTALLERS, ...UNSAFE, 'apk(?:\\.\\d{1,2})+'];
/** Source code shares two endings with video. */
const HARMLESS_LOOKING = without(extensionsOf('document', 'image', 'video', 'audio'), 'ts', 'mts');

const SCRIPTS = new Set([...WINDOWS_SCRIPTS, ...UNSAFE_IF_LOOSE, 'ps1', 'sh']);
const REVIEWED_ANYWHERE = new Set([
  ...UNSAFE,
  ...UNSAFE_IF_LOOSE,
  ...INSTALLERS,
  ...extensionsOf('archive'),
  'dex',
  'elf',
  'appimage',
]);

/** Spaces of any width, and the other characters that draw nothing. */
const BLANK =
  '[ \\t\\u00a0\\u1680\\u2000-\\u200f\\u202f\\u205f\\u2060\\u2800\\u3000\\u3164\\ufeff]';
const OVERRIDES = '\\u202d\\u202e';
const BLANKS = new RegExp(BLANK, 'g');
/** What a browser or a sender puts between two endings without making a new word: blanks, dots, and a copy's number. */
const PADDING = `(?:${BLANK}|\\.|\\(\\d{1,3}\\)|[-_]\\d{1,2})`;
const endsIn = (endings: string[]): string => `\\.(?:${endings.join('|')})${BLANK}*$`;

function disguisesOf(runnable: string[]): { doubleEnding: RegExp; override: RegExp } {
  return {
    doubleEnding: new RegExp(
      `[^/]\\.(?:${HARMLESS_LOOKING.join('|')})${PADDING}*${endsIn(runnable)}`,
      'i',
    ),
    override: new RegExp(`[${OVERRIDES}][^/${OVERRIDES}]*${endsIn(runnable)}`, 'i'),
  };
}

/** For a file's name, and for that of an entry in a ZIP. */
export const DISGUISES = disguisesOf(RUNNABLE);
export const DISGUISES_IF_LOOSE = disguisesOf([...RUNNABLE, ...UNSAFE_IF_LOOSE]);
export const WINDOWS_NAME = new RegExp(endsIn(WINDOWS), 'i');

export function endingOf(name: string): string {
  const extension = extensionOf(name);
  return /^[a-z\d]*$/.test(extension) ? extension : extension.replace(BLANKS, '');
}

export const isReviewedAnywhere = (ending: string): boolean => REVIEWED_ANYWHERE.has(ending);
export const isScript = (ending: string): boolean => SCRIPTS.has(ending);
export const looksHarmless = (ending: string): boolean => HARMLESS_LOOKING.includes(ending);

/** `isLoose`: directly in a download folder. */
export const isUnsafe = (ending: string, isLoose: boolean): boolean =>
  UNSAFE.includes(ending) || (isLoose && UNSAFE_IF_LOOSE.includes(ending));

export const isLibraryName = (name: string): boolean =>
  /\.(dll|dylib|node|odex|oat|so(\.\d+)*)$/i.test(name);

/** A part of an app, which Android cannot read alone. */
export const isSplitName = (name: string): boolean =>
  /^(split_|config\.)|[._-]config\.[\w-]+\.apk$/i.test(name);
