import type {Page} from '@playwright/test';

const STABLE_FRAME_COUNT = 6;

/** Waits for the fonts, the transitions, the visible images, and consecutive frames without a DOM mutation. */
export async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isPending =
        document.fonts.status === 'loading' ||
        document.getAnimations().some(item => item instanceof CSSTransition) ||
        [...document.images].some(image => {
          const {top, bottom, left} = image.getBoundingClientRect();
          const isVisible =
            bottom > 0 && top < innerHeight && left < innerWidth;
          return isVisible && !image.complete;
        });
      stableFrameCount = isPending ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
