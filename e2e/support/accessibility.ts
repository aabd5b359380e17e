import { expect, type Page } from '@playwright/test';

/** Fails softly for each visible control that has no label, no role or a side under 44 points. */
export async function checkControls(page: Page, stateName: string) {
  const problems = await page.evaluate(() =>
    [...document.querySelectorAll('button, input, textarea, [tabindex="0"]:not([role="presentation"])')]
      .filter(
        (element) =>
          element.checkVisibility() && !element.closest('[aria-hidden="true"]') && element.type !== 'file',
      )
      .flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        // Icons are glyphs in Unicode's private use area.
        const label = element.ariaLabel ?? element.textContent.replace(/\p{Co}/gu, '').trim();
        const hasRole = element.role !== null || element.tagName !== 'DIV';
        const isValid = label !== '' && hasRole && Math.min(width, height) >= 43.5;
        return isValid
          ? []
          : [`${element.role ?? element.tagName} "${label.slice(0, 40)}" is ${width}×${height}`];
      }),
  );
  expect.soft(problems, `Controls of ${stateName}`).toEqual([]);
}
