/** Past this, a browser may take the touch for a long press. */
const LONGEST_TAP_MS = 300;
/** A touch this soon after any scrolling may only be meant to stop it. */
const STILL_FOR_MS = 150;

/**
 * Presses a button as her finger lifts, and leaves the keyboard up, as a phone does. A browser first
 * acts out a mouse's hover, press and focus. Anything but a plain tap is still left for it to judge.
 */
export function pressOnLift() {
  let scrolledAt = -Infinity;
  let start: TouchEvent | undefined;

  document.addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), true);
  document.addEventListener(
    'touchstart',
    (event) => (start = event.touches.length === 1 ? event : undefined),
  );
  document.addEventListener('touchmove', () => (start = undefined));
  document.addEventListener('touchend', (end) => {
    if (!start || !end.cancelable || !(end.target instanceof Element)) return;
    if (start.timeStamp - scrolledAt < STILL_FOR_MS || end.timeStamp - start.timeStamp > LONGEST_TAP_MS)
      return;
    const button = end.target.closest('button');
    if (!button) return;
    end.preventDefault();
    // Her screen may have been covered since she touched it, as by the first half of a double tap.
    if (!button.closest('.page[aria-hidden=true]')) button.click();
  });
}

/** A browser that has acted out no mouse takes her for a keyboard user, and would ring whatever a sheet focuses. */
export function markFocusByTouch() {
  let touched = false;
  document.addEventListener('touchstart', () => (touched = true));
  document.addEventListener('keydown', () => (touched = false), true);
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof Element) target.toggleAttribute('data-by-touch', touched);
  });
}
