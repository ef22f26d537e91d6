import mime from 'mime';
import uniq from 'lodash/uniq';
import type { IndexedFile } from './IndexedFile';
import { extensionOf, isMedia } from './kinds';

type Named = Pick<IndexedFile, 'name' | 'kind'>;

const TEXT_TYPES = /^text\/|[/+](json|xml|toml|sql|x-sh|x-subrip|x-tex)$|mpegurl$/;
/** Text that the library does not know, or takes for something else. */
const TEXT_EXTENSIONS = new Set(
  'ts mts tsx py kt go rs rb cfg properties lrc nfo pls cue ps1 bat cmd'.split(' '),
);

export function mimeTypeOf({ name, kind }: Named): string {
  const extension = extensionOf(name);
  const known = mime.getType(extension);
  if (isMedia(kind)) return known?.startsWith(`${kind}/`) ? known : `${kind}/*`;
  return TEXT_EXTENSIONS.has(extension) ? 'text/plain' : (known ?? 'application/octet-stream');
}

/** The narrowest type that covers them all. */
export function commonMimeType(files: readonly Named[]): string {
  const types = uniq(files.map(mimeTypeOf));
  const families = uniq(types.map(type => type.split('/')[0]));
  if (types.length === 1) return types.join();
  return families.length === 1 ? `${families.join()}/*` : '*/*';
}

export function isText(file: Named): boolean {
  return TEXT_TYPES.test(mimeTypeOf(file));
}
