import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844, hasLargeText: false },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844, hasLargeText: false },
  { name: 'light-320', colorScheme: 'light', width: 320, height: 640, hasLargeText: false },
  { name: 'dark-320', colorScheme: 'dark', width: 320, height: 640, hasLargeText: false },
  { name: 'large-text', colorScheme: 'light', width: 390, height: 844, hasLargeText: true },
] as const;

/**
 * The browser has no system text size, so this scales the stylesheet's fonts by the limits in
 * src/ui/Text.tsx. The native header, the tab bar and labels inside charts scale little or not at all, and are left alone.
 */
function enlargeText() {
  const style = document.createElement('style');
  style.id = 'large-text';
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]) as CSSStyleRule[];
  const exclusions =
    ':not([data-testid=header-title] *, [data-testid=tab-bar] *, [data-testid=sample-data-mark] *, [role=img] *, [role=slider] *)';
  for (const rule of rules.filter((rule) => rule.selectorText?.startsWith('.r-') && rule.style.fontSize)) {
    const size = parseFloat(rule.style.fontSize);
    const scaledSize = size * (size >= 34 ? 1.3 : size >= 22 ? 1.5 : 2);
    style.append(`${rule.selectorText}${exclusions} { font-size: ${scaledSize}px; line-height: 1.28; }`);
  }
  document.head.append(style);
}

/** The height that the visible scroll views hide. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && element.checkVisibility(),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Fails on any WCAG 2 A or AA violation on the current screen. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These rules concern web documents and keyboards, not a phone app.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join('\n')}`)).toEqual([]);
}

/**
 * Writes the current screen to screenshots/<name>/, in each scheme, width and text size. A scrolling
 * screen is pictured at its full length, up to `maxHeight`. SCREENSHOT_VARIANTS selects variants by name.
 */
export async function captureScreen(page: Page, name: string, { maxHeight = 4000 } = {}) {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  for (const variant of VARIANTS.filter(({ name }) => selectedNames?.includes(name) ?? true)) {
    const { width, height, colorScheme } = variant;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    if (variant.hasLargeText) await page.evaluate(enlargeText);
    await waitForLayout(page);
    const fullHeight = Math.max(height, Math.min(height + (await page.evaluate(measureOverflow)), maxHeight));
    await page.setViewportSize({ width, height: fullHeight });
    await waitForLayout(page);
    await page.screenshot({ path: `screenshots/${name}/${variant.name}.png`, animations: 'disabled' });
    await page.evaluate(() => document.getElementById('large-text')?.remove());
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 390, height: 844 });
}

/** Charts and lists measure themselves after a resize, and expose no signal for having finished. */
async function waitForLayout(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(250);
}
