import type { Page } from '@playwright/test';

/**
 * Imitates the system's text size. React Native for Web drops `maxFontSizeMultiplier` and
 * `allowFontScaling`, so they are read from the props of the components that rendered each element.
 */
export async function scaleText(page: Page, fontScale: number) {
  await page.locator('[dir]:not(html), span, input, textarea').evaluateAll((elements, scale) => {
    function getMultiplier(element: Element) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return allowFontScaling === false ? 1 : Math.min(scale, maxFontSizeMultiplier);
        }
      }
      return scale;
    }

    const updates = elements
      .filter(element => !element.dataset.isScaled)
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, sizes: { fontSize, lineHeight }, multiplier: getMultiplier(element) };
      });
    for (const { element, sizes, multiplier } of updates) {
      element.dataset.isScaled = 'true';
      element.style.fontSize = `calc(${sizes.fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${sizes.lineHeight} * ${multiplier})`;
    }
  }, fontScale);
}
