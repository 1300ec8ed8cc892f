import axe from 'axe-core';
import { expect } from './fixtures';

const WCAG = { type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] };
// The dark scheme changes nothing but colors.
const COLORS = { type: 'rule', values: ['color-contrast', 'link-in-text-block'] };

export const painted = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

async function violations(page, colorScheme, runOnly): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await painted(page);
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const found = await page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'], preload: false });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }, runOnly);
  return found.map((violation) => `${colorScheme} ${violation}`);
}

/** Runs in the page. Finds text that reaches past what can show it, and words broken across lines. */
function findCutOffText(): string[] {
  const faults = [];
  const range = document.createRange();
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;

  function isCut(text, [start, end], overflow) {
    let box = range.getBoundingClientRect();
    for (let parent = text.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style[overflow] === 'visible') continue;
      // An excerpt ends in an ellipsis on purpose.
      if (style.textOverflow === 'ellipsis') return false;
      const frame = parent.getBoundingClientRect();
      // What scrolls can be reached, if its own frame is in sight and has room for a few lines.
      if (style[overflow] === 'auto') {
        if (frame[end] - frame[start] < Math.min(120, box[end] - box[start])) return true;
        box = frame;
      } else if (box[start] < frame[start] - 2 || box[end] > frame[end] + 2) return true;
    }
    return false;
  }

  const texts = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (!text.data.trim() || !text.parentElement.checkVisibility()) continue;
    range.selectNode(text);
    if (isCut(text, ['top', 'bottom'], 'overflowY')) faults.push(`cut off: ${text.data}`);
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (isCut(text, ['left', 'right'], 'overflowX')) faults.push(`cut off: ${word}, in ${text.data}`);
      // Email addresses and some ingredients' names are longer than any line.
      else if (word.length <= 12 && !text.data.includes('@') && range.getClientRects().length > 1)
        faults.push(`broken: ${word}, in ${text.data}`);
    }
  }
  return faults;
}

/** Runs in the page. A phone places an absolute element by its parent, and a browser would pass over a plain box. */
const findUnanchored = (): string[] =>
  [...document.querySelectorAll('main *, [aria-modal] *')]
    .filter((element) => element.checkVisibility() && getComputedStyle(element).position === 'absolute')
    .filter(({ parentElement }) => getComputedStyle(parentElement).position === 'static')
    .map(({ outerHTML }) => `unanchored: ${outerHTML.slice(0, 200)}`);

/** Checks what the page shows once it has loaded. A fault fails the test, which goes on to find the rest. */
export async function audit(page, name, { withAxe }) {
  await painted(page);
  await expect(page.getByRole('heading').first(), name).toBeVisible();
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible'), name).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  const faults = [...(await page.evaluate(findCutOffText)), ...(await page.evaluate(findUnanchored))];
  if (withAxe)
    faults.push(...(await violations(page, 'dark', COLORS)), ...(await violations(page, 'light', WCAG)));
  expect.soft(faults, name).toEqual([]);
}
