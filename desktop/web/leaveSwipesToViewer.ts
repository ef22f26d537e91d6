/** Chromium makes a fling of a swipe even where nothing scrolls, and then drops the next tap, which only stops that fling. */
export function leaveSwipesToViewer(): void {
  document.addEventListener('touchstart', ({ target, touches }) => {
    const start = touches.item(0);
    if (!(target instanceof HTMLElement) || !target.closest('#stage') || !start) return;
    const touch = new AbortController();
    const options = { passive: false, signal: touch.signal };
    target.addEventListener(
      'touchmove',
      event => {
        const now = event.touches.item(0) ?? start;
        const isSideways =
          Math.abs(now.clientX - start.clientX) > Math.abs(now.clientY - start.clientY);
        if (isSideways && event.cancelable) event.preventDefault();
      },
      options,
    );
    for (const end of ['touchend', 'touchcancel'])
      target.addEventListener(end, () => touch.abort(), options);
  });
}
