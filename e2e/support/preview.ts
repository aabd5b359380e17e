import { test as base, expect, type Page } from '@playwright/test';

/** Playwright's test, which also fails on a console error or an uncaught exception. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview on Thursday 2027-01-21, and waits for its first screen. */
export async function openPreview(page: Page, parameters: Record<string, string> = {}) {
  await page.goto(`/?${new URLSearchParams({ now: '2027-01-21', ...parameters })}`, { timeout: 200_000 });
  await page.getByRole('button').first().waitFor({ timeout: 120_000 });
}

/** Taps the control with this accessible name. The last match is the one in the topmost sheet or screen. */
export async function tap(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  await page.getByRole(role, { name, exact: true }).last().tap();
}
