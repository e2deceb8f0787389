import axe from 'axe-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const LAYOUT_SETTLE_MS = 250;

/** Returns one line per element that violates WCAG 2.2 AA. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => globalThis.axe.run({ runOnly, resultTypes: ['violations'] }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

/** A browser has no system text size, so this scales every text as a phone's setting would. */
export function scaleText(page, scale) {
  return page.evaluate((textScale) => {
    const elements = [...document.querySelectorAll('[dir], input, textarea')];
    const styles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const elementScale = Math.min(textScale, Number(element.dataset.maxFontScale ?? textScale));
      return { fontSize: `calc(${fontSize} * ${elementScale})`, lineHeight: `calc(${lineHeight} * ${elementScale})` };
    });
    elements.forEach((element, index) => Object.assign(element.style, styles[index]));
  }, scale);
}

/** Returns how much taller the viewport must be for the visible screen not to scroll. */
export function measureOverflowHeight(page) {
  return page
    .getByTestId('screen-scroll-view')
    .evaluateAll((elements) =>
      Math.max(
        0,
        ...elements
          .filter((element) => !element.closest('[aria-hidden=true]'))
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
    );
}

export async function waitForLayout(page) {
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await page.evaluate(() => document.fonts.ready);
}
