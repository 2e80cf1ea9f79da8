import { press, typeText } from './renderApp';

/** Opens the form from a tab with the + button and fills in a subject and hours. */
export async function fillNewLesson({ subject = 'Math', hours = '1' } = {}) {
  await press('New lesson');
  await press(subject, 'radio');
  await typeText('Hours', hours);
}
