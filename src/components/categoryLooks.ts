import type { IconName } from './Icon';
import type { Tone } from './theme';

export const categoryLooks = {
  tempDownload: { icon: 'download-off-outline', tone: 'blue' },
  oldInstaller: { icon: 'package-variant-closed', tone: 'green' },
  duplicateImage: { icon: 'image-multiple-outline', tone: 'violet' },
  largeOrOld: { icon: 'folder-clock-outline', tone: 'clay' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;
