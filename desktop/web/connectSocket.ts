import type { EngineLink, LinkEvents } from '../engine/EngineClient';

/** The server relays this socket to an engine of the page's own. */
export function connectSocket({ onLine, onClose }: LinkEvents): EngineLink {
  const socket = new WebSocket(`ws://${window.location.host}`);
  const opened = new Promise(resolve => socket.addEventListener('open', resolve));
  socket.addEventListener('message', event => onLine(String(event.data)));
  socket.addEventListener('close', onClose);
  return {
    send: line => opened.then(() => socket.send(line)),
    close: () => socket.close(),
  };
}
