export const KINDS = [
  'image',
  'video',
  'audio',
  'document',
  'archive',
  'installer',
  'other',
] as const;

export type Kind = (typeof KINDS)[number];

const EXTENSIONS: Record<Exclude<Kind, 'other'>, string> = {
  image:
    'jpg jpeg jpe jfif png gif bmp webp heic heif hif avif jxl tif tiff ' +
    'dng raw arw sr2 srf cr2 cr3 crw nef nrw orf pef raf rw2 rwl srw x3f 3fr erf kdc mrw iiq',
  video: 'mp4 m4v mov mkv webm avi 3gp 3gpp 3g2 mpg mpeg mts m2ts ts wmv flv ogv',
  audio: 'mp3 m4a m4b aac wav flac ogg oga opus amr awb 3ga wma mid midi aif aiff mka',
  document:
    'pdf txt md rtf csv tsv html htm mht mhtml doc docx docm dot dotx xls xlsx xlsm xlsb ppt pptx pps ppsx ' +
    'odt ods odp odg pages numbers epub mobi azw azw3 fb2 djvu xps cbz cbr tex',
  archive: 'zip rar 7z tar gz tgz bz2 tbz2 xz txz zst lz lzma cab iso',
  installer: 'apk apks apkm xapk',
};

const KIND_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, extensions]) =>
    extensions.split(' ').map(extension => [extension, kind as Kind] as const),
  ),
);

/** TypeScript uses the same two endings as transport streams. */
const SMALLEST_STREAM_BYTES = 1_000_000;

/** Chat apps add a number to an installer's name, so that a tap does not install it. */
const NUMBERED_INSTALLER = /\.apk(\.\d{1,2})+$/i;

/** In lower case and without the dot; empty if the name has none. */
export function extensionOf(name: string): string {
  const dot = name.lastIndexOf('.');
  const extension = dot < 0 ? '' : name.slice(dot + 1).toLowerCase();
  return extension.length <= 2 && NUMBERED_INSTALLER.test(name) ? 'apk' : extension;
}

export function kindOfExtension(extension: string): Kind {
  return KIND_BY_EXTENSION.get(extension) ?? 'other';
}

export function kindOf(name: string, sizeBytes: number): Kind {
  const extension = extensionOf(name);
  const isSource = sizeBytes < SMALLEST_STREAM_BYTES && (extension === 'ts' || extension === 'mts');
  return isSource ? 'other' : kindOfExtension(extension);
}

export function isMedia(kind: Kind): boolean {
  return kind === 'image' || kind === 'video' || kind === 'audio';
}

export function extensionsOf(...kinds: Kind[]): string[] {
  return [...KIND_BY_EXTENSION]
    .filter(([, kind]) => kinds.includes(kind))
    .map(([extension]) => extension);
}

export const MEDIA_EXTENSIONS: readonly string[] = extensionsOf('image', 'video', 'audio');
