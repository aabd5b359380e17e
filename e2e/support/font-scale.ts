import type { Page } from '@playwright/test';

/**
 * Imitates the system font scale, which react-native-web ignores. Each text's own limit
 * (`allowFontScaling`, `maxFontSizeMultiplier`) is read from the React props behind its element.
 * Returns a function that undoes the scaling.
 */
export async function applyFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    const getLimit = (element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps ?? {};
        if (props.allowFontScaling === false) return 1;
        if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return Infinity;
    };
    const elements = [...document.querySelectorAll('[class*="css-text"]')];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    elements.forEach((element, index) => {
      const multiplier = Math.min(scale, getLimit(element));
      const { fontSize, lineHeight } = sizes[index];
      element.dataset.unscaledStyle = element.style.cssText;
      element.style.fontSize = `${fontSize * multiplier}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
    });
  }, fontScale);

  return () =>
    page.evaluate(() => {
      for (const element of document.querySelectorAll('[data-unscaled-style]')) {
        element.style.cssText = element.dataset.unscaledStyle;
        delete element.dataset.unscaledStyle;
      }
    });
}
