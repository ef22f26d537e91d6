import type { Folder } from './Folder';

export type ChatMedia = 'videos' | 'images' | 'voice' | 'documents';

/** A named place, with its subfolders rolled up. Sources with one key are one source. */
export type Source = { readonly key: string } & (
  | { readonly type: 'camera' | 'screenshots' | 'downloads' | 'podcasts' | 'music' }
  | { readonly type: 'chat'; readonly app: string; readonly media: ChatMedia }
  | { readonly type: 'folder'; readonly folder: Pick<Folder, 'path' | 'volume'> }
);

const named = (type: 'camera' | 'screenshots' | 'downloads' | 'podcasts' | 'music'): Source => ({
  key: type,
  type,
});

const SCREENSHOTS = named('screenshots');
const TOP_FOLDERS = new Map([
  ['dcim', named('camera')],
  ['download', named('downloads')],
  ['downloads', named('downloads')],
  ['podcasts', named('podcasts')],
  ['music', named('music')],
  ['screenshots', SCREENSHOTS],
]);

/** "WhatsApp Video", "Telegram Images", or plain "Voice Notes". */
const CHAT_FOLDER = /^(?:(.+?) )?(videos?|images|voice(?: notes)?|documents)$/i;
const CHAT_MEDIA: Record<string, ChatMedia> = {
  vi: 'videos',
  im: 'images',
  vo: 'voice',
  do: 'documents',
};

/** Before Android 11, these kept their files in a top folder of their own, and some still do. */
export const CHAT_APP_FOLDER =
  /^(\w{0,3}whatsapp( ?business)?|telegram|viber|signal|threema|line)(\/|$)/i;

/** Any other chat app shows itself by a path such as `Chat/Media/Chat Images`. */
const CHAT_MEDIA_PATH = /^([^/]+)\/media\/\1 [^/]+$/i;

export function folderSource(path: string, volume: Folder['volume']): Source {
  return { key: `${volume.root}/${path}`, type: 'folder', folder: { path, volume } };
}

function chatSource(path: string, name: string): Source | null {
  const [, prefix, word = ''] = CHAT_FOLDER.exec(name) ?? [];
  const media = CHAT_MEDIA[word.slice(0, 2).toLowerCase()];
  // Below Android/media, the next folder is the app's package.
  const app = prefix ?? path.split('/')[/^android\//i.test(path) ? 2 : 0];
  return media && app ? { key: `${app} ${media}`.toLowerCase(), type: 'chat', app, media } : null;
}

const mayHoldChatMedia = ({ area }: Folder, path: string): boolean =>
  area === 'appMedia' ||
  (area === 'other' && (CHAT_APP_FOLDER.test(path) || CHAT_MEDIA_PATH.test(path)));

export function sourceBelow(parent: Folder, path: string, name: string, lowerName: string): Source {
  if (!parent.parent) return TOP_FOLDERS.get(lowerName) ?? folderSource(path, parent.volume);
  if (parent.source.type === 'folder' && mayHoldChatMedia(parent, path))
    return chatSource(path, name) ?? parent.source;
  const isGallery = parent.area === 'camera' || parent.area === 'pictures';
  return isGallery && lowerName === 'screenshots' ? SCREENSHOTS : parent.source;
}
