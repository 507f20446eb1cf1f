/**
 * On a phone, lifting the finger after a long press is no tap. Chromium sends a click, which lands
 * on whichever control has replaced the held one.
 */
export function suppressClickAfterLongPress(): void {
  document.addEventListener('touchstart', ({ target }) => {
    // The listener is on the target, because the events of a removed element do not bubble.
    target?.addEventListener(
      'touchend',
      (event) => {
        if (event.cancelable && target instanceof Element && !target.isConnected)
          event.preventDefault();
      },
      { once: true },
    );
  });
}
