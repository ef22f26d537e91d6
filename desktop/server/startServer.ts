import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { freemem, totalmem } from 'node:os';
import { WebSocketServer, type WebSocket } from 'ws';
import { spawnEngine } from '../engine/spawnEngine';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import type { Computer } from '../web/Computer';
import type { Assets } from './buildPage';
import { serveMedia } from './serveMedia';

interface ServerOptions {
  /** Internal storage, and a card if there is one. */
  roots: string[];
  port: number;
  jar: string;
  /** Where comparisons are remembered from one page to the next. */
  state: string;
  phone: SimulatedPhone | null;
  assets: Assets;
}

const LOOPBACK = '127.0.0.1';

const HEADERS = new Map([
  [
    'Content-Security-Policy',
    "default-src 'self' data:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'",
  ],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['X-Content-Type-Options', 'nosniff'],
]);

/** Any page in the owner's browser can send requests to loopback, and this server deletes files. */
function isFromOwnPage({ headers, socket }: IncomingMessage): boolean {
  const hosts = [LOOPBACK, 'localhost'].map(
    name => new URL(`http://${name}:${socket.localPort}`).host,
  );
  return (
    hosts.includes(headers.host?.toLowerCase() ?? '') &&
    [undefined, `http://${headers.host}`].includes(headers.origin) &&
    [undefined, 'none', 'same-origin'].includes(headers['sec-fetch-site'])
  );
}

/** Each page gets an engine of its own, which ends with it, as the app's process does on a phone. */
function relay(page: WebSocket, { jar, roots, state }: ServerOptions): void {
  const engine = spawnEngine(
    { jar, roots, javaOptions: [`-Dstate=${state}`] },
    { onLine: line => page.send(line), onClose: () => page.close() },
  );
  page.on('message', line => engine.send(String(line)));
  page.on('close', engine.close).on('error', engine.close);
}

function respond(
  request: IncomingMessage,
  response: ServerResponse,
  { roots, assets, phone }: ServerOptions,
): void {
  response.setHeaders(HEADERS);
  const url = URL.parse(request.url ?? '', 'http://localhost');
  const asset = assets.get(url?.pathname ?? '');
  const sendJson = (value: unknown): unknown =>
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(value));
  if (!isFromOwnPage(request)) {
    response.writeHead(403).end('The demo answers only its own page.');
  } else if (asset) {
    response.writeHead(200, { 'Content-Type': asset.type }).end(asset.body);
  } else if (url?.pathname === '/computer') {
    const computer: Computer = {
      roots,
      ramTotalBytes: totalmem(),
      ramAvailableBytes: freemem(),
    };
    sendJson(computer);
  } else if (url?.pathname === '/phone') {
    sendJson(phone);
  } else if (url?.pathname === '/media') {
    serveMedia(roots, url.searchParams, request, response);
  } else {
    response.writeHead(404).end();
  }
}

/** Resolves to the address to open. */
export async function startServer(options: ServerOptions): Promise<string> {
  const server = createServer((request, response) => respond(request, response, options));
  const sockets = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, socket, head) => {
    if (isFromOwnPage(request) && request.headers.origin) {
      sockets.handleUpgrade(request, socket, head, page => relay(page, options));
    } else {
      socket.on('error', () => {}).end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }
  });
  await once(server.listen(options.port, LOOPBACK), 'listening').catch((error: Error) => {
    throw new Error(
      `Cannot use port ${options.port} (${error.message}). Choose another with --port.`,
    );
  });
  return `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}
