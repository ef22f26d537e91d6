import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';

/** Keeps in `sample` a few files to stand for many: pictures first, and of those the newest. */
export function offerTo<File extends IndexedFile>(sample: File[], file: File, size: number): void {
  const rank = rankOf(file);
  const last = sample[size - 1];
  if (last && rank <= rankOf(last)) return;
  const at = sample.findIndex(other => rankOf(other) < rank);
  sample.splice(at < 0 ? sample.length : at, 0, file);
  if (sample.length > size) sample.pop();
}

/** More than any date. */
const PICTURE_BONUS = 1e14;

function rankOf({ kind, modifiedMs }: IndexedFile): number {
  return (modifiedMs ?? 0) + (kind === 'image' || kind === 'video' ? PICTURE_BONUS : 0);
}

const LOOKED_AT = 200;

/** From files spread over the whole list, so that its length costs nothing. */
export function sampleOf<File extends IndexedFile>(files: readonly File[], size: number): File[] {
  const sample: File[] = [];
  const step = Math.ceil(files.length / LOOKED_AT);
  for (let at = 0; at < files.length; at += step) offerTo(sample, files[at] as File, size);
  return sample;
}
