import axe from 'axe-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one line per element that violates WCAG 2.2 AA. */
export async function findAccessibilityViolations(page) {
  if (await page.evaluate(() => !globalThis.axe)) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(
    (runOnly) => globalThis.axe.run({ runOnly, resultTypes: ['violations'] }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

/** Runs in the page. */
function listTextProblems(language) {
  const TOLERANCE_PX = 2;
  // Screens under the current one, and drawings.
  const IGNORED_SELECTOR = '[aria-hidden=true]:has([role=heading]), svg';
  const RAW_KEY = /\{\w+\}|\b(undefined|null|NaN)\b|\[object |^(?!.*\.(pdf|jpg|png|js)$)[a-z]{2,}([A-Z_.:][a-zA-Z]+)+$/;
  // None of these is also a Vietnamese word.
  const ENGLISH_WORD = /(^|\s)([Tt]he|[Yy]our?|and|is|are|with|this|not|for|from|of)\s/;
  // A longer word, which may exceed a whole line of large text, can break anywhere.
  const WORD = /(?<=^|\s)[\p{Script=Latin}\p{Script=Devanagari}\d¥,]{2,12}(?=$|[\s.,:?])/gu;

  function createRange(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function isMultiline(range) {
    const rects = [...range.getClientRects()];
    return rects.some(({ top }) => top > rects[0].top + rects[0].height / 2);
  }

  // Text outside a scroll container's box is reachable, so each axis is checked only up to its first scroll container.
  function isClipped(node) {
    const range = createRange(node);
    const rect = range.getBoundingClientRect();
    // A font's em box is taller than its glyphs.
    const verticalTolerance = range.getClientRects()[0].height / 4;
    let checksX = true;
    let checksY = true;
    for (let element = node.parentElement; element && (checksX || checksY); element = element.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(element);
      const box = element.getBoundingClientRect();
      const excessX = Math.max(box.left - rect.left, rect.right - box.right);
      const excessY = Math.max(box.top - rect.top, rect.bottom - box.bottom);
      checksX &&= !['auto', 'scroll'].includes(overflowX);
      checksY &&= !['auto', 'scroll'].includes(overflowY);
      if (
        (checksX && overflowX === 'hidden' && excessX > TOLERANCE_PX) ||
        (checksY && overflowY === 'hidden' && excessY > verticalTolerance)
      ) {
        return true;
      }
    }
    return false;
  }

  function getProblemType(node) {
    const element = node.parentElement;
    const splitsWord = ({ 0: word, index }) => isMultiline(createRange(node, index, index + word.length));
    if (RAW_KEY.test(node.data)) {
      return 'raw-key';
    }
    if (language !== 'en' && ENGLISH_WORD.test(node.data)) {
      return 'english';
    }
    if (getComputedStyle(element).textOverflow === 'ellipsis') {
      const lineHeight = Number.parseFloat(getComputedStyle(element).lineHeight);
      if (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + lineHeight / 2) {
        return 'ellipsis';
      }
    }
    if (isClipped(node)) {
      return 'clipped';
    }
    return isMultiline(createRange(node)) && [...node.data.matchAll(WORD)].some(splitsWord) ? 'split-word' : null;
  }

  const problems = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const isVisible = !node.parentElement.closest(IGNORED_SELECTOR) && createRange(node).getClientRects().length > 0;
    const type = isVisible && node.data.trim() && getProblemType(node);
    if (type) {
      problems.push({ type, text: node.data });
    }
  }
  return problems;
}

/**
 * Returns `{ type, text }` for each visible text that is a `raw-key`, is `english` although `language` is not, is
 * `clipped` by a container or the viewport, has a `split-word` because its column is too narrow, or is shortened with
 * an `ellipsis`.
 */
export function findTextProblems(page, language = 'en') {
  return page.evaluate(listTextProblems, language);
}
