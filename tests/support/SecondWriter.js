import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** It runs in a thread of its own, so that it races the engine for real. */
const PROGRAM = `
const fs = require('node:fs');
const { parentPort, workerData: isStopped } = require('node:worker_threads');
let count = 0;
parentPort.on('message', paths => {
  const written = new Map();
  parentPort.postMessage('started');
  for (let at = 0; paths.length > 0 && Atomics.wait(isStopped, 0, 0, 0.4) === 'timed-out'; at++) {
    const [path, text] = [paths[at % paths.length], 'writer ' + ++count];
    try {
      fs.writeFileSync(path, text, { flag: 'wx' });
      written.set(path, text);
    } catch {}
  }
  Atomics.wait(isStopped, 0, 0);
  parentPort.postMessage(written);
});`;

/** Another program, which keeps trying to create files exclusively. */
export class SecondWriter {
  #isStopped = new Int32Array(new SharedArrayBuffer(4));
  #worker = new Worker(PROGRAM, { eval: true, workerData: this.#isStopped });
  #isRunning = false;

  async start(absolutePaths) {
    Atomics.store(this.#isStopped, 0, 0);
    this.#isRunning = true;
    this.#worker.postMessage(absolutePaths);
    await once(this.#worker, 'message');
  }

  /** Resolves to the text of each file that it made, by its absolute path. */
  async stop() {
    if (!this.#isRunning) return new Map();
    this.#isRunning = false;
    const answer = once(this.#worker, 'message');
    Atomics.store(this.#isStopped, 0, 1);
    Atomics.notify(this.#isStopped, 0);
    return (await answer)[0];
  }

  close() {
    return this.#worker.terminate();
  }
}
