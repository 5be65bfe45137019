import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const SCREEN_HEIGHT = 844;
const MAX_IMAGE_HEIGHT = 8000;
const LAYOUT_DELAY_MS = 300;
const HIDE_DEVELOPER_MENU = '[aria-label="Developer menu"] { display: none }';

/** The 320 dp variants grow until all scrolling content shows. */
const VARIANTS = {
  light: { colorScheme: 'light', width: 390, fontScale: 1, isFullHeight: false },
  dark: { colorScheme: 'dark', width: 390, fontScale: 1, isFullHeight: false },
  narrow: { colorScheme: 'light', width: 320, fontScale: 1, isFullHeight: true },
  'large-text': { colorScheme: 'dark', width: 320, fontScale: 2, isFullHeight: true },
} as const;

type Variant = (typeof VARIANTS)[keyof typeof VARIANTS];

function measureScrollOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

async function applyVariant(page: Page, { colorScheme, width, fontScale, isFullHeight }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: SCREEN_HEIGHT });
  await page.evaluate((scale) => {
    document.documentElement.style.setProperty('--font-scale', String(scale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);

  const overflow = isFullHeight ? await page.evaluate(measureScrollOverflow) : 0;
  if (overflow === 0) return;
  await page.setViewportSize({
    width,
    height: Math.min(SCREEN_HEIGHT + overflow, MAX_IMAGE_HEIGHT),
  });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves the current screen in every variant, and checks it with axe in both themes. */
export async function captureScreen(page: Page, name: string) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png`,
      style: HIDE_DEVELOPER_MENU,
    });
    if (!variant.isFullHeight) {
      expect.soft(await listSeriousViolations(page), `${name}.${variantName}`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS.light);
}
