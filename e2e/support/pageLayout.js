const STABLE_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 60;

/** Waits until fonts and images have loaded and the DOM has stopped changing. An endless animation ends the wait too. */
export function waitForLayout(page) {
  return page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      let frameIndex = 0;
      let lastChangeIndex = 0;
      const observer = new MutationObserver(() => (lastChangeIndex = frameIndex));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
      while (frameIndex - lastChangeIndex < stableFrameCount && frameIndex < maxFrameCount) {
        await new Promise(requestAnimationFrame);
        const loadingImages = [...document.images].filter((image) => !image.complete);
        await Promise.allSettled([document.fonts.ready, ...loadingImages.map((image) => image.decode())]);
        frameIndex += 1;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

/**
 * Applies a phone's text size setting. The dev entry reads the root font size as `fontScale`, which selects the stacked
 * layouts. Text is sized in px, which ignores the root font size, so each text element is converted to rem.
 */
export function setFontScale(page, fontScale) {
  return page.evaluate((scale) => {
    function convertToRem() {
      for (const { style, dataset } of document.querySelectorAll('body [style*=font-size]:not(svg *)')) {
        const unit = dataset.maxFontScale ? `min(1rem / 16, ${dataset.maxFontScale}px)` : '1rem / 16';
        for (const property of ['fontSize', 'lineHeight'].filter((name) => style[name].endsWith('px'))) {
          style[property] = `calc(${Number.parseFloat(style[property])} * ${unit})`;
        }
      }
    }

    const fontSize = scale === 1 ? '' : `${scale * 100}%`;
    if (document.documentElement.style.fontSize === fontSize) {
      return;
    }
    globalThis.fontScaleObserver?.disconnect();
    if (scale !== 1) {
      globalThis.fontScaleObserver = new MutationObserver(convertToRem);
      globalThis.fontScaleObserver.observe(document.body, { subtree: true, childList: true });
      convertToRem();
    }
    document.documentElement.style.fontSize = fontSize;
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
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
