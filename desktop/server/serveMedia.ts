import { realpath, stat } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { join, relative } from 'node:path';
import send from 'send';
import sharp from 'sharp';
import { isWithin } from '../command';
import { isMedia, kindOf } from '../../src/hooks/fileIndex/rules/kinds';
import { mimeTypeOf } from '../../src/hooks/fileIndex/rules/mimeTypes';

/** The regular media file that `path` really leads to, by its path below one of the `roots`, or null. */
async function mediaBelow(
  roots: readonly string[],
  path: string,
): Promise<{ root: string; below: string; type: string; sizeBytes: number } | null> {
  const real = await realpath(path);
  const root = roots.find(each => isWithin(each, real));
  const file = await stat(real);
  const kind = kindOf(real, file.size);
  return root && isMedia(kind) && file.isFile()
    ? {
        root,
        below: relative(root, real),
        type: mimeTypeOf({ name: real, kind }),
        sizeBytes: file.size,
      }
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
  roots: readonly string[],
  query: URLSearchParams,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const media = await mediaBelow(roots, query.get('path') ?? '').catch(() => null);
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
    thumbnailOf(join(media.root, media.below)).then(
      bytes => response.end(bytes),
      () => response.writeHead(415).end(),
    );
    return;
  }
  send(request, encodeURIComponent(media.below), { root: media.root, dotfiles: 'allow' }).pipe(
    response,
  );
}
