const CHOICES = '[role=checkbox], [role=switch], [role=radio], [role=tab]';
const ARROWS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** The arrows move among a group's choices, as they do among a browser's own. */
function moveAmongChoices(event: KeyboardEvent) {
  const { target, key } = event;
  if (event.altKey || event.metaKey || !(target instanceof HTMLElement) || !target.matches(CHOICES)) return;
  const group = target.closest('[role=radiogroup], [role=tablist]');
  const step = ARROWS[key];
  if (!step || !group) return;
  event.preventDefault();
  const choices = [...group.querySelectorAll<HTMLElement>(CHOICES)];
  choices.at((choices.indexOf(target) + step) % choices.length)?.focus();
}

const FIELDS = 'input, textarea';
const HEADINGS = 'h1, h2';
const isShown = (element: Element) =>
  !element.closest('[aria-hidden=true]') && element.getClientRects().length > 0;

/** The controls that have had the focus, latest first. */
let trail: HTMLElement[] = [];

function remember({ target }: FocusEvent) {
  // Returning to a text field would raise a phone's keyboard unasked.
  if (target instanceof HTMLElement && !target.matches(FIELDS))
    trail = [target, ...trail.filter((other) => other !== target && other.isConnected)];
}

/** When what had the focus is gone, it goes back to where she came from, or else to the new screen's heading. */
function recoverFocus() {
  const { activeElement, body } = document;
  if (activeElement && activeElement !== body && isShown(activeElement)) return;
  const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
  const headings = (dialog ?? body).querySelectorAll<HTMLElement>(HEADINGS);
  const next = [...trail, ...headings].find((one) => (dialog ?? body).contains(one) && isShown(one));
  if (next?.matches(HEADINGS)) next.tabIndex = -1;
  next?.focus({ preventScroll: true });
}

/** A caret outlives its field, and Chromium then searches every screen for its place, twice in each tap. */
function dropCaret({ target, relatedTarget }: FocusEvent) {
  // A field stays the active element while she is in another window.
  if (relatedTarget || target === document.activeElement) return;
  if (target instanceof Element && target.matches(FIELDS)) getSelection()?.removeAllRanges();
}

/** Gives a keyboard and a screen reader what a phone's own navigation and controls give them. */
export function supportKeyboard() {
  let frame = 0;
  document.addEventListener('keydown', moveAmongChoices);
  document.addEventListener('focusin', remember);
  document.addEventListener('focusout', dropCaret);
  new MutationObserver(() => {
    cancelAnimationFrame(frame);
    // Just after the frame, which moving the focus would hold up.
    frame = requestAnimationFrame(() => setTimeout(recoverFocus));
  }).observe(document.body, { subtree: true, childList: true });
}
