import type { Locator } from '@playwright/test';
import { buildDish, buildMeal, buildReading } from '../support/builders';
import {
  getButton,
  getPastDate,
  openApp,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getGraph, getGraphPoints, openGraph } from './support/graphs';

function buildMorningReading(age: number, overrides = {}) {
  return buildReading({ measuredAt: `${getPastDate(age)}T07:00:00.000Z`, ...overrides });
}

function getBounds(locator: Locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height, top, right } = element.getBoundingClientRect();
    return { centerX: x + width / 2, centerY: y + height / 2, top, left: x, right };
  });
}

test('the first graph shows a single reading as one visible point', async ({ page, session }) => {
  await session.pushRecords('bpReading', [
    buildMorningReading(1, { systolic: 128, diastolic: 79, pulse: null }),
  ]);
  await openApp(page, session);

  await openTab(page, 'Graphs');

  await expect(getGraph(page)).toContainText('128/79');
  await expect(getGraphPoints(page)).toHaveCount(1);
  await expect(getGraphPoints(page)).toBeInViewport({ ratio: 0.99 });
});

test('a reading without a pulse leaves the pulse graph empty', async ({ page, session }) => {
  await session.pushRecords('bpReading', [buildMorningReading(1, { pulse: null })]);
  await openApp(page, session);

  await openGraph(page, 'Pulse');

  await expect(getGraph(page)).toContainText('No records in this period');
});

test.describe('with readings on days 1 to 5 and 60 to 65 of 90', () => {
  test.beforeEach(async ({ page, session }) => {
    const dayNumbers = [1, 2, 3, 4, 5, 60, 61, 62, 63, 64, 65];
    await session.pushRecords(
      'bpReading',
      dayNumbers.map((dayNumber) => buildMorningReading(90 - dayNumber)),
    );
    await openApp(page, session);
    await openTab(page, 'Graphs');
    await selectOption(page, '90 days');
    await expect(getGraphPoints(page)).toHaveCount(11);
  });

  test('the date axis is to scale', async ({ page }) => {
    const [day1, day5, day60] = await Promise.all(
      [0, 4, 5].map((index) => getBounds(getGraphPoints(page).nth(index))),
    );

    expect((day60.centerX - day1.centerX) / (day5.centerX - day1.centerX)).toBeCloseTo(59 / 4, 1);
  });

  test('the line breaks over the gap', async ({ page }) => {
    const [day1, day2] = await Promise.all(
      [0, 1].map((index) => getBounds(getGraphPoints(page).nth(index))),
    );
    const visiblePaths = getGraph(page)
      .getByTestId('line-series')
      .first()
      .locator('path[stroke^="#"]');

    const lineLength = await visiblePaths.evaluateAll((paths: SVGPathElement[]) =>
      paths.reduce((total, path) => total + path.getTotalLength(), 0),
    );

    expect(lineLength / (day2.centerX - day1.centerX)).toBeCloseTo(4 + 5, 1);
  });
});

test.describe('with 6 g of salt before a morning at 135/85', () => {
  test.beforeEach(async ({ page, session }) => {
    await session.pushRecords('meal', [
      buildMeal({ eatenAt: `${getPastDate(3)}T12:00:00.000Z`, dishes: [buildDish({ saltG: 6 })] }),
    ]);
    await session.pushRecords('bpReading', [
      buildMorningReading(2, { systolic: 135, diastolic: 85 }),
    ]);
    await openApp(page, session);
    await openGraph(page, 'Salt and pressure');
  });

  test('the point is level with its axis label', async ({ page }) => {
    const point = await getBounds(getGraphPoints(page));
    const label = await getBounds(getGraph(page).getByText('135', { exact: true }));

    expect(point.centerY).toBeCloseTo(label.centerY, 0);
  });

  test('the bar stands under the point and reaches its axis label', async ({ page }) => {
    const bars = getGraph(page).getByTestId('bar-series').locator('[style*="background-color"]');

    const bar = await getBounds(bars.filter({ visible: true }));
    const point = await getBounds(getGraphPoints(page));
    const label = await getBounds(getGraph(page).getByText('6 g', { exact: true }));

    expect(bar.centerX).toBeCloseTo(point.centerX, 0);
    expect(bar.top).toBeCloseTo(label.centerY, 0);
  });
});

test.describe('with readings 25 days ago and yesterday', () => {
  test.beforeEach(async ({ page, session }) => {
    await session.pushRecords('bpReading', [
      buildMorningReading(25, { systolic: 150 }),
      buildMorningReading(1),
    ]);
    await openApp(page, session);
    await openTab(page, 'Graphs');
    await expect(getGraphPoints(page)).toHaveCount(2);
  });

  test('a tap shows the value of the nearest recorded day', async ({ page }) => {
    await getGraph(page)
      .getByRole('img')
      .click({ position: { x: 100, y: 100 } });

    await expect(page.getByTestId('chart-tooltip')).toContainText('150/84 mmHg');
  });

  test('a sideways drag moves to another day', async ({ page }) => {
    const { left, right, centerY } = await getBounds(getGraph(page).getByRole('img'));

    await page.mouse.move(left + 50, centerY);
    await page.mouse.down();
    await page.mouse.move(right - 50, centerY, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByTestId('chart-tooltip')).toContainText('132/84 mmHg');
  });

  test('a vertical swipe over the graph scrolls the screen and selects nothing', async ({
    page,
    context,
  }) => {
    const chart = getGraph(page).getByRole('img');
    const { centerX, centerY } = await getBounds(chart);
    const devTools = await context.newCDPSession(page);

    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: centerX, y: centerY }],
    });
    for (const distance of [20, 60, 120]) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: centerX, y: centerY - distance }],
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await getBounds(chart)).centerY).toBeLessThan(centerY - 50);
    await expect(page.getByTestId('chart-tooltip')).toBeHidden();
  });

  test('a small card switches to its graph and scrolls up to it', async ({ page }) => {
    await pressButton(page, /^Pulse/);

    await expect(getGraph(page).getByRole('heading', { name: 'Pulse' })).toBeInViewport();
  });

  test('the next period after the previous one is the latest', async ({ page }) => {
    await pressButton(page, 'Previous period');
    await expect(getGraph(page)).toContainText('No records in this period');

    await pressButton(page, 'Next period');

    await expect(getGraph(page)).toContainText('Average of 2 days');
    await expect(getButton(page, 'Next period')).toBeDisabled();
  });
});
