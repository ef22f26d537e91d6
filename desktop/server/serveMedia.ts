import { realpath, stat } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { isAbsolute, relative, sep } from 'node:path';
import send from 'send';
import { extensionOf, mediaKindOf } from 'storage-module';

/** The path below `root` of the regular media file that `path` really leads to, or null. */
async function mediaBelow(root: string, path: string): Promise<string | null> {
  const real = await realpath(path);
  const below = relative(root, real);
  const isInside = below.split(sep)[0] !== '..' && !isAbsolute(below);
  return isInside && mediaKindOf(extensionOf(real)) && (await stat(real)).isFile() ? below : null;
}

/** Images, video and audio only: anything else could run as a page of the demo's own origin. */
export async function serveMedia(
  root: string,
  path: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const below = await mediaBelow(root, path).catch(() => null);
  if (below === null) {
    response.writeHead(404).end();
    return;
  }
  send(request, encodeURIComponent(below), { root, dotfiles: 'allow' }).pipe(response);
}
