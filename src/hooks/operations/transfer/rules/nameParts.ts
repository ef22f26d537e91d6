import { kindOf } from '../../../fileIndex/rules/kinds';
import { CAMERA_MARKS } from '../../../fileIndex/rules/withCompanions';

export const MAX_NAME_BYTES = 255;

/** What editors, cameras and players keep beside a photo or a video. */
const SIDECAR =
  /(\.(xmp|aae|thm|lrv|pp3|dop|(supplemental-metadata\.)?json)|(\.[a-z]{2}(-[a-z]{2})?)?\.(srt|vtt|ass|sub))$/i;
const ARCHIVE_ENDING = /\.(tar\.\w{1,4}|part\d+\.rar|(7z|zip|rar|tar)\.\d{3})$/i;
const LAST_ENDING = /\.[^.]{0,31}$/;

export const isSidecarName = (name: string): boolean => SIDECAR.test(name);

export const isPhotoOrVideo = (kind: string): boolean => kind === 'image' || kind === 'video';

/** A name without its whole ending: `PXL_1` of `PXL_1.MP.jpg`, `IMG_1` of `IMG_1.heic.xmp`, and `a` of `a.tar.gz`. */
export function stemOf(name: string): string {
  const described = name.replace(SIDECAR, '');
  const hasOwnEnding = described === name || isPhotoOrVideo(kindOf(described, 1));
  const ending = ARCHIVE_ENDING.test(described) ? ARCHIVE_ENDING : LAST_ENDING;
  const stem = hasOwnEnding ? described.replace(ending, '') : described;
  return stem.replace(CAMERA_MARKS, '') || name;
}

/** In UTF-8, where each escape stands for one byte. */
export const byteLengthOf = (name: string): number => encodeURI(name).replace(/%../g, '.').length;

/** `name` with `mark` in brackets after its stem. A name that would grow too long loses whole characters of its stem. */
export function withMark(name: string, mark: string, stem = stemOf(name)): string {
  const tail = ` (${mark})${name.slice(stem.length)}`;
  const characters = [...stem];
  while (characters.length > 0 && byteLengthOf(characters.join('') + tail) > MAX_NAME_BYTES)
    characters.pop();
  return characters.join('') + tail;
}
