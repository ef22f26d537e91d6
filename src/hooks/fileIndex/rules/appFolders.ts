import type { Folder } from './Folder';
import { CHAT_APP_FOLDER } from './Source';

const TRANSFER_APP = /^(downloads?\/|miui\/)?(shareit|xender|shareme|smartswitch[^/]*)/;

/** They sort what they receive by its kind. Any other subfolder was sent whole, and may be an album or a project. */
const RECEIVED =
  /\/((picture|image|photo|video|audio|file|document|other|app|download)s?|music|(.+\/)?dcim\/camera)/;

/** By the path below the volume: where an app that sends files between phones puts single ones. */
export const TRANSFER_FOLDER = new RegExp(`${TRANSFER_APP.source}(${RECEIVED.source})?$`, 'i');

const CHAT_PACKAGE =
  /^android\/media\/[^/]*(whatsapp|telegram|viber|securesms|threema|naver\.line|chat|messenger)/i;

/** As in `Talk/Media/Talk Images`. */
const CHAT_LAYOUT = /(^|\/)([^/]+)\/media\/\2 /i;

/** What the owner sent, as against what they received. */
export const isSentFolder = ({ source, path }: Folder): boolean =>
  source.type === 'chat' && /\/sent(\/|$)/i.test(path);

/** Stricter than its source, which any app's `Images` in `Android/media` has too. */
export function isSurelyChatFolder(folder: Folder): boolean {
  return (
    folder.source.type === 'chat' &&
    (isSentFolder(folder) ||
      [CHAT_APP_FOLDER, CHAT_PACKAGE, CHAT_LAYOUT].some(paths => paths.test(folder.path)))
  );
}
