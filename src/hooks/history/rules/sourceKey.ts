import { asRestored } from '../../fileIndex/rules/binPlace';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';

/** Any other name of an app comes from a folder, and so could be the owner's own. */
const WELL_KNOWN_APPS = [
  'WhatsApp',
  'WhatsApp Business',
  'Telegram',
  'Signal',
  'Viber',
  'Threema',
  'LINE',
];

/** All that has no line of its own. */
export const OTHER = 'other';

/** What a record calls the place that a file came from: `camera`, `videos WhatsApp`, or `videos` for any other chat app's. */
export function sourceKeyOf(file: IndexedFile): string {
  const { source, isHidden } = asRestored(file).folder;
  // The thumbnails in `DCIM/.thumbnails` must not read as lost photos.
  if (isHidden && source.type === 'camera') return OTHER;
  if (source.type !== 'chat') return source.type === 'folder' ? OTHER : source.type;
  const app = WELL_KNOWN_APPS.find(name => name.toLowerCase() === source.app.toLowerCase());
  return app ? `${source.media} ${app}` : source.media;
}
