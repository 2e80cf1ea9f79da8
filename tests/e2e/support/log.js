import { attachPhotos } from './entryForm';
import { pressButton } from './preview';

export function getLessonList(page) {
  return page.getByRole('group', { name: 'Lessons' });
}

export function openFirstLesson(page, name = /hours?/) {
  return getLessonList(page).getByRole('button', { name }).first().click();
}

/** Logs a lesson with three photos from an empty Log, and opens it. */
export async function openLessonWithPhotos(page) {
  await pressButton(page, 'New lesson');
  await page.getByRole('radio', { name: 'Science' }).click();
  await page.getByLabel('Hours', { exact: true }).fill('1.5');
  await page.getByLabel('Notes').fill('Pond water slides. Drew three organisms and labeled them.');
  await attachPhotos(page, ['science.jpg', 'art.jpg', 'math.jpg']);
  await pressButton(page, 'Save lesson');
  await openFirstLesson(page);
  await page.getByText('Lesson saved').waitFor({ state: 'hidden' });
}
