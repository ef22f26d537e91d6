import type { IconName } from './Icon';
import type { Tone } from './theme';

export interface Look {
  icon: IconName;
  tone: Tone;
}

/** The kinds of file, and the other categories of Files. */
export const categoryLooks = {
  image: { icon: 'image-outline', tone: 'violet' },
  video: { icon: 'play-circle-outline', tone: 'rose' },
  audio: { icon: 'music-note-outline', tone: 'clay' },
  document: { icon: 'file-document-outline', tone: 'blue' },
  archive: { icon: 'folder-zip-outline', tone: 'olive' },
  installer: { icon: 'package-variant-closed', tone: 'green' },
  other: { icon: 'file-outline', tone: 'cyan' },
  download: { icon: 'download-outline', tone: 'primary' },
  large: { icon: 'weight', tone: 'primary' },
  recent: { icon: 'clock-outline', tone: 'primary' },
  hidden: { icon: 'eye-off-outline', tone: 'primary' },
} satisfies Record<string, Look>;

/** For a category from saved data, which may be any text. */
export function lookOf(category: string): Look {
  return (
    Object.entries(categoryLooks).find(([name]) => name === category)?.[1] ?? categoryLooks.other
  );
}
