import { act } from '@testing-library/react-native';
import { settle } from './settle';

/**
 * Keeps work under way for as long as a test wants to look at it. It starts closed.
 * A delay for each call cannot do that: the slower the machine, the more calls the engine needs for the same work.
 */
export class Gate {
  #isOpen = false;
  #waiting = [];

  /** `call`, which first waits at this gate. */
  before(call) {
    return async (...request) => {
      if (!this.#isOpen) await new Promise(resolve => this.#waiting.push(resolve));
      return call(...request);
    };
  }

  /** Lets every call through from now on, and waits until the app has settled. */
  open() {
    this.#isOpen = true;
    return this.letThrough(this.#waiting.length);
  }

  /** Lets this many of the waiting calls through, and waits until the app has settled. */
  async letThrough(count) {
    if (this.#waiting.length === 0) throw new Error('No call is waiting at the gate');
    await act(async () => this.#waiting.splice(0, count).forEach(resolve => resolve()));
    await settle();
  }
}
