import { getLessonList, openLessonWithPhotos } from './support/log';
import { expect, openPreview, pressButton, test } from './support/preview';

const MAX_MOUNTED_ROW_COUNT = 80;
const SCROLL_STEP_PIXELS = 3000;
/** Just short of the year's 4,320 rows of at least 60 pixels, so nearly every page has to load. */
const YEAR_SCROLL_PIXELS = 250_000;

test('mounted rows in Log stay bounded while scrolling through a year', async ({ page }) => {
  await openPreview(page, { path: '/log', dataset: 'oneYear', now: '2027-06-30T15:00:00' });
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  const list = getLessonList(page);
  const rowCounts = [];

  let scrollTop = 0;
  while (scrollTop < YEAR_SCROLL_PIXELS) {
    scrollTop = await list.evaluate(async (element, distance) => {
      element.scrollTop += distance;
      await new Promise(requestAnimationFrame);
      return element.scrollTop;
    }, SCROLL_STEP_PIXELS);
    rowCounts.push(await list.getByRole('button').count());
  }

  expect(Math.min(...rowCounts)).toBeGreaterThan(0);
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('Log returns to the top when a filter changes', async ({ page }) => {
  await openPreview(page, { path: '/log' });
  const today = page.getByRole('heading', { name: 'Today' });
  await today.hover();
  await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
  await expect(today).not.toBeInViewport();

  await pressButton(page, 'Student, All students');
  await page.getByRole('radio', { name: 'Ben' }).click();

  await expect(today).toBeInViewport();
});

test.describe('photo viewer', () => {
  const getPhoto = (page, number) => page.getByRole('img', { name: `Photo ${number} of 3` });

  test.beforeEach(async ({ page }) => {
    await openPreview(page, { path: '/log', dataset: 'newFamily' });
    await openLessonWithPhotos(page);
    await pressButton(page, 'View photo 1 of 3');
    await expect(getPhoto(page, 1)).toBeInViewport({ ratio: 1 });
  });

  test('a swipe shows the next photo', async ({ page }) => {
    await page.mouse.move(370, 420);
    await page.mouse.down();
    await page.mouse.move(20, 420, { steps: 12 });
    await page.mouse.up();

    await expect(getPhoto(page, 2)).toBeInViewport({ ratio: 0.99 });
  });

  test('a double tap zooms in', async ({ page }) => {
    const { width } = await getPhoto(page, 1).boundingBox();

    await page.mouse.dblclick(195, 420, { delay: 30 });

    const getWidth = async () => (await getPhoto(page, 1).boundingBox()).width;
    await expect.poll(getWidth).toBeGreaterThan(2 * width);
  });
});
