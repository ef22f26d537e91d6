import { act } from '@testing-library/react-native';
import { SHORTEST_DEADLINE_MS } from './shortestDeadline';

const realSetImmediate = setImmediate;
const engineCalls = new Set();

/** Of the app's time. A screen that is busy for longer has a timer that starts itself for ever. */
const GIVE_UP_MS = 10_000;

/** Makes `settle` wait for this engine. Jobs and sliced work are chains of calls to it. */
export function watchEngine(engine) {
  const call = engine.call.bind(engine);
  engine.call = (...args) => {
    const answer = call(...args).finally(() => engineCalls.delete(answer));
    engineCalls.add(answer);
    return answer;
  };
}

/** Waits, in real time, until the app has nothing more to ask of the engine, and React has drawn every answer. */
async function engineIdle() {
  do {
    await act(async () => {
      jest.runAllTicks();
      await Promise.allSettled(engineCalls);
      await new Promise(realSetImmediate);
    });
  } while (engineCalls.size > 0);
}

/** Jest tells only how many timers there are. Its clock also knows when each is due. */
const pendingTimers = () => Object.values(setTimeout.clock.timers ?? {});

/** The clock stands still while the engine works, so a test takes the same course on a slow machine as on a quick one. */
async function advanceUpToNextTimer(atMostMs = Infinity) {
  const waitsMs = pendingTimers().map(({ callAt }) => Math.max(callAt - Date.now(), 0));
  await act(async () => jest.advanceTimersByTime(Math.min(atMostMs, ...waitsMs)));
  await engineIdle();
}

/** Waits until no engine call is pending, React has nothing left to draw, and no timer is left but deadlines. */
export async function settle() {
  const giveUpAtMs = Date.now() + GIVE_UP_MS;
  await engineIdle();
  while (pendingTimers().some(({ delay = 0 }) => delay < SHORTEST_DEADLINE_MS)) {
    if (Date.now() > giveUpAtMs) throw new Error('The app keeps starting timers, and never rests');
    await advanceUpToNextTimer();
  }
}

/** Lets exactly `ms` of the app's time pass. It is for a test about time, and never for waiting until work has ended. */
export async function letTimePass(ms) {
  const endMs = Date.now() + ms;
  await engineIdle();
  while (Date.now() < endMs) await advanceUpToNextTimer(endMs - Date.now());
}
