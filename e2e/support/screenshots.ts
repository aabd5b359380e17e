import type { Page } from '@playwright/test';

import { checkControls } from './accessibility';
import { applyFontScale } from './font-scale';
import { openPreview, test } from './preview';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: SMALL_PHONE },
  'large-font': { fontScale: 2 },
  german: { languageTag: 'de-DE', viewport: SMALL_PHONE },
  arabic: { languageTag: 'ar-EG' },
};

// SCREENSHOT_VARIANTS=light,dark limits a run to those variants.
const selectedVariantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/** Switches the running app's language as a phone does: the preferences change while it is in the background. */
async function switchLanguage(page: Page, languageTag: string) {
  await page.evaluate((tag) => window.switchLanguage(tag), languageTag);
}

async function waitForImages(page: Page) {
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].map((image) => Object.assign(image, { loading: 'eager' }).decode()),
    ),
  );
}

async function captureVariants(page: Page, name: string, { isLongPage = false } = {}) {
  for (const variantName of selectedVariantNames) {
    const { colorScheme = 'light', viewport = PHONE, fontScale, languageTag } = VARIANTS[variantName];
    const isTall = isLongPage && variantName !== 'small';
    await page.setViewportSize(isTall ? { ...viewport, height: fontScale ? 2600 : 1800 } : viewport);
    await page.emulateMedia({ colorScheme });
    if (languageTag) await switchLanguage(page, languageTag);
    await page.waitForTimeout(languageTag ? 1200 : 700);
    await waitForImages(page);
    const restoreFontScale = fontScale && (await applyFontScale(page, fontScale));
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
    // The launcher decides a widget's size, so its cells can be smaller than a target in the app.
    if (variantName === 'small' && !name.startsWith('widgets')) await checkControls(page, name);
    if (restoreFontScale) await restoreFontScale();
    if (languageTag) await switchLanguage(page, 'en-US');
  }
  await page.setViewportSize(PHONE);
  await page.emulateMedia({ colorScheme: 'light' });
}

type Capture = (name: string, options?: { isLongPage?: boolean }) => Promise<void>;

/**
 * Declares a walk through the app in English. Each `capture(name)` writes the current state
 * in every variant to `screenshots/<name>.<variant>.png`.
 */
export function defineScreenshots(
  title: string,
  parameters: Record<string, string>,
  steps: (page: Page, capture: Capture) => Promise<void>,
) {
  test(title, async ({ page }) => {
    await openPreview(page, parameters);
    await steps(page, (name, options) => captureVariants(page, name, options));
  });
}
