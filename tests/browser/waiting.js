/** Runs in the page, before the app. It keeps a promise for the end of each timer that is no deadline. */
export function watchTimers(shortestDeadlineMs) {
  const { setTimeout: start, clearTimeout: clear } = window;
  const timers = (window.shortTimers = new Map());
  function forget(id) {
    timers.get(id)?.resolve();
    timers.delete(id);
  }
  window.setTimeout = (callback, ms = 0, ...args) => {
    const id = start(() => {
      forget(id);
      callback(...args);
    }, ms);
    if (ms < shortestDeadlineMs) timers.set(id, Promise.withResolvers());
    return id;
  };
  window.clearTimeout = id => {
    forget(id);
    clear(id);
  };
}

/** Runs in the page, before the app. A button ignores the second tap of a double tap, so each notes when it takes one again. */
export function watchTaps(doubleTapMs) {
  const wait = ms => new Promise(resolve => setTimeout(resolve, ms));
  function note({ target }) {
    const button = target.closest('[role=button]');
    // The time counts from the app's handler, which runs after this one.
    if (button) button.takesTapsAgain = wait(0).then(() => wait(doubleTapMs));
  }
  document.addEventListener('click', note, true);
}

/** Runs in the page. Resolves once no tap guard, scroll, step of a list or fade is under way, and the result is drawn. */
export async function untilSettled() {
  // What the first frame's callbacks change is on screen only with the second.
  const drawn = () =>
    new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  // Not by its `finished` promise, which never resolves on a screen that has been covered.
  const isFading = animation =>
    animation.playState === 'running' &&
    animation.effect.target.checkVisibility() &&
    animation.effect.getComputedTiming().endTime < Infinity;
  await drawn();
  while (window.shortTimers.size > 0)
    await Promise.all([...window.shortTimers.values()].map(({ promise }) => promise));
  do await drawn();
  while (document.getAnimations().some(isFading));
}

/** Runs in the page, before the app. It counts the calls that the engine has yet to answer. */
export function watchEngineCalls() {
  const { send } = WebSocket.prototype;
  const watched = new WeakSet();
  window.openCalls = new Set();
  WebSocket.prototype.send = function (line) {
    if (!watched.has(this)) {
      this.addEventListener('message', ({ data }) => window.openCalls.delete(data.split('\t')[0]));
      this.addEventListener('close', () => window.openCalls.clear());
    }
    watched.add(this);
    window.openCalls.add(line.split('\t')[0]);
    window.lastCall = line;
    send.call(this, line);
  };
}

/** Runs in the page. Resolves once every call has its answer, and drawing those has led to no further one. */
export async function untilEngineRests() {
  for (let last = null; window.openCalls.size > 0 || last !== window.lastCall;) {
    last = window.openCalls.size > 0 ? null : window.lastCall;
    for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
  }
}
