import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { RealPhone } from './RealPhone';

/** The JDK's class and method for each kind of call to the system. */
const CALLS = {
  look: ['java.nio.file.Files', 'readAttributes'],
  read: ['sun.nio.ch.FileChannelImpl', 'read'],
  sync: ['sun.nio.ch.FileChannelImpl', 'force'],
  rename: ['java.nio.file.Files', 'move'],
  reserve: ['java.nio.file.Files', 'createFile'],
  delete: ['java.nio.file.Files', 'delete'],
};

/**
 * A phone on which a test can act between two of the engine's calls to the system, as another app might. A debugger holds
 * the engine still meanwhile, so the test wins every race, and the engine needs no hook.
 */
export class PausingPhone extends RealPhone {
  #pauser = null;
  #onPause = () => {};

  /** Starts an engine that pauses before each `call`. Do this before the scan. */
  async pauseBefore(call) {
    this.#pauser = spawn('java', [join(__dirname, 'Pauser.java'), ...CALLS[call]], {
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.#pauser.stdin.on('error', () => {});
    const address = await new Promise((resolve, reject) => {
      this.#pauser.on('close', () => reject(new Error('The debugger did not start')));
      createInterface({ input: this.#pauser.stdout }).on('line', line => {
        if (line !== 'paused') return resolve(line);
        this.#onPause();
        this.#pauser.stdin.write('\n');
      });
    });
    this.restartEngine([`-agentlib:jdwp=transport=dt_socket,address=${address}`]);
  }

  /** Does `act` once, in the first pause from now on in which it `isDue`. */
  inPause(act, isDue = () => true) {
    this.#onPause = () => {
      if (!isDue()) return;
      this.#onPause = () => {};
      act();
    };
  }

  close() {
    super.close();
    this.#pauser?.kill();
  }
}
