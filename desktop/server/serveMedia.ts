import { realpath, stat } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { isAbsolute, relative, sep } from 'node:path';
import send from 'send';
import { isMedia, kindOf } from '../../src/hooks/fileIndex/rules/kinds';
import { mimeTypeOf } from '../../src/hooks/fileIndex/rules/mimeTypes';

/** The regular media file that `path` really leads to, by its path below `root`, or null. */
async function mediaBelow(
  root: string,
  path: string,
): Promise<{ below: string; type: string } | null> {
  const real = await realpath(path);
  const below = relative(root, real);
  const isInside = below.split(sep)[0] !== '..' && !isAbsolute(below);
  const file = await stat(real);
  const kind = kindOf(real, file.size);
  return isInside && isMedia(kind) && file.isFile()
    ? { below, type: mimeTypeOf({ name: real, kind }) }
    : null;
}

/** Images, video and audio only: anything else could run as a page of the demo's own origin. */
export async function serveMedia(
  root: string,
  path: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const media = await mediaBelow(root, path).catch(() => null);
  if (media === null) {
    response.writeHead(404).end();
    return;
  }
  response.setHeader('Content-Type', media.type);
  send(request, encodeURIComponent(media.below), { root, dotfiles: 'allow' }).pipe(response);
}
