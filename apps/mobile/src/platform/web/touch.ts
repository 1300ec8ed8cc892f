/** Past this, a browser may take the touch for a long press. */
const LONGEST_TAP_MS = 300;
/** A touch this soon after any scrolling may only be meant to stop it. */
const STILL_FOR_MS = 150;

/**
 * Presses a button as her finger lifts, and leaves the keyboard up, as a phone does. A browser first
 * acts out a mouse's hover, press and focus. Anything but a plain tap is still left for it to judge.
 */
function pressOnLift() {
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
function markFocusByTouch() {
  let touched = false;
  document.addEventListener('touchstart', () => (touched = true));
  document.addEventListener('keydown', () => (touched = false), true);
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof Element) target.toggleAttribute('data-by-touch', touched);
  });
}

/** A browser waits to see whether a touch is a scroll before it counts as `:active`, and a quick tap is over by then. */
function markHeld() {
  let held: Element | null = null;
  const release = () => held?.removeAttribute('data-held');
  document.addEventListener('touchstart', ({ target }) => {
    release();
    held = target instanceof Element ? target.closest('button') : null;
    held?.setAttribute('data-held', '');
  });
  for (const type of ['touchmove', 'touchend', 'touchcancel']) document.addEventListener(type, release);
}

/** Gives a finger what a phone's own controls give it. */
export function supportTouch() {
  markHeld();
  pressOnLift();
  markFocusByTouch();
}
