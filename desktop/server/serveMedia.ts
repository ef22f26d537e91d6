import { realpath, stat } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { isAbsolute, join, relative, sep } from 'node:path';
import send from 'send';
import sharp from 'sharp';
import { isMedia, kindOf } from '../../src/hooks/fileIndex/rules/kinds';
import { mimeTypeOf } from '../../src/hooks/fileIndex/rules/mimeTypes';

/** The regular media file that `path` really leads to, by its path below `root`, or null. */
async function mediaBelow(
  root: string,
  path: string,
): Promise<{ below: string; type: string; sizeBytes: number } | null> {
  const real = await realpath(path);
  const below = relative(root, real);
  const isInside = below.split(sep)[0] !== '..' && !isAbsolute(below);
  const file = await stat(real);
  const kind = kindOf(real, file.size);
  return isInside && isMedia(kind) && file.isFile()
    ? { below, type: mimeTypeOf({ name: real, kind }), sizeBytes: file.size }
    : null;
}

// Its cache goes by path, and would hide that a photo was replaced.
sharp.cache(false);

const SMALL_PHOTO_BYTES = 500_000;
const THUMBNAIL_PX = 320;

/** Android decodes a photo at the size of its view. A browser would decode all of it for each tile. */
const thumbnailOf = (path: string): Promise<Buffer> =>
  sharp(path, { failOn: 'none' })
    .rotate()
    .resize(THUMBNAIL_PX, THUMBNAIL_PX, { fit: 'outside', withoutEnlargement: true })
    .toBuffer();

/** Images, video and audio only: anything else could run as a page of the demo's own origin. */
export async function serveMedia(
  root: string,
  query: URLSearchParams,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const media = await mediaBelow(root, query.get('path') ?? '').catch(() => null);
  if (media === null) {
    response.writeHead(404).end();
    return;
  }
  response.setHeader('Content-Type', media.type);
  if (
    query.get('size') === 'thumbnail' &&
    media.type === 'image/jpeg' &&
    media.sizeBytes > SMALL_PHOTO_BYTES
  ) {
    thumbnailOf(join(root, media.below)).then(
      bytes => response.end(bytes),
      () => response.writeHead(415).end(),
    );
    return;
  }
  send(request, encodeURIComponent(media.below), { root, dotfiles: 'allow' }).pipe(response);
}
