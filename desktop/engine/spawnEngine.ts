import { spawn } from 'node:child_process';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import type { EngineLink, LinkEvents } from './EngineClient';

export interface EngineOptions {
  jar: string;
  /** The folders that stand for volumes. The first is internal storage. */
  roots: string[];
  javaOptions?: string[];
  uid?: number;
}

/** The engine gets no more heap than an app has on a phone. */
const JAVA_OPTIONS = ['-Xmx256000000', '-XX:+UseSerialGC', '-XX:+DisplayVMOutputToStderr'];

/** The process ends when its input does, so it never outlives its parent. */
export function spawnEngine(options: EngineOptions, events: LinkEvents): EngineLink {
  const { jar, roots, javaOptions = [], uid } = options;
  const child = spawn(
    'java',
    [...JAVA_OPTIONS, ...javaOptions, '-cp', jar, 'app.storagecleaner.desktop.HostKt', ...roots],
    // Outside a UTF-8 locale the JVM cannot name files beyond ASCII.
    {
      stdio: ['pipe', 'pipe', 'inherit'],
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
      cwd: tmpdir(),
      uid,
    },
  );
  createInterface({ input: child.stdout }).on('line', events.onLine);
  // A failed start and a broken pipe both end in "close".
  child.on('error', () => {}).on('close', events.onClose);
  child.stdin.on('error', () => {});
  return {
    send: line => child.stdin.write(`${line}\n`),
    close: () => child.kill('SIGKILL'),
  };
}
