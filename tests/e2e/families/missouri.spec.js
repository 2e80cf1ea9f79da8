import { chooseState, enterStudent } from '../support/onboarding';
import { expect, openPreview, pressButton, test } from '../support/preview';
import { downloadPages, joinText, openReportsWithNames } from '../support/reports';

const STUDENT_NAMES = ['Ada', 'Ben', 'Cora', 'Dev'];

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const chooseRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function setUpFamily(page) {
  const [firstName, ...otherNames] = STUDENT_NAMES;
  await openPreview(page, { dataset: 'empty' });
  await enterStudent(page, firstName);
  await chooseState(page, 'Missouri');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish setup');

  await openTab(page, 'Settings');
  await pressButton(page, /^Students/);
  for (const name of otherNames) {
    await pressButton(page, 'Add student');
    await page.getByLabel('Student’s name').fill(name);
    await pressButton(page, 'Save student');
    await page.getByText(`${name} added`).waitFor();
  }
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
}

async function logYesterdaysLesson(page, { subject, hours, isAwayFromHome = false }) {
  await pressButton(page, 'New lesson');
  for (const name of STUDENT_NAMES) await getCheckbox(page, name).check();
  await chooseRadio(page, subject);
  await page.getByLabel('Hours', { exact: true }).fill(hours);
  await chooseRadio(page, 'Yesterday');
  await page.getByRole('switch', { name: 'Away from home' }).setChecked(isAwayFromHome);
  await pressButton(page, 'Save for 4 students');
}

async function markSickToday(page, name) {
  await openTab(page, 'Calendar');
  await chooseRadio(page, name);
  await pressButton(page, /January 21, today/);
  await pressButton(page, 'Mark day off');
  await chooseRadio(page, 'Sick day');
  await pressButton(page, 'Mark 1 day off');
  await chooseRadio(page, 'All');
  await openTab(page, 'Home');
}

async function downloadAttendanceText(page, name) {
  await chooseRadio(page, name);
  await openReportsWithNames(page, 'Maria Okafor');
  return joinText(await downloadPages(page, 'Attendance'));
}

test('four children in Missouri keep core hours through a field trip and a sick day', async ({
  page,
}) => {
  await setUpFamily(page);

  await test.step('Wednesday: two lessons at home and a field trip', async () => {
    await logYesterdaysLesson(page, { subject: 'Math', hours: '1.5' });
    await logYesterdaysLesson(page, { subject: 'Art', hours: '1' });
    await logYesterdaysLesson(page, { subject: 'Science', hours: '3', isAwayFromHome: true });
    await expect(page.getByLabel('Hours, 22.0 of 4,000')).toBeVisible();
  });

  await test.step('Thursday: Dev is sick, and Log again passes the 14 free lessons', async () => {
    await markSickToday(page, 'Dev');
    await pressButton(page, 'Log again: Math, 1.5 hours, Ada, Ben and Cora');
    await pressButton(page, 'Save for 3 students');
    await pressButton(page, 'Buy lifetime');
    await pressButton(page, 'Save for 3 students');
    await expect(page.getByLabel('Hours, 26.5 of 4,000')).toBeVisible();
  });

  await test.step('the rest of Wednesday is repeated, without Cora’s field trip', async () => {
    await pressButton(page, 'Repeat yesterday');
    await expect(page.getByText('Dev is off on Jan 21')).toBeVisible();
    await getCheckbox(page, 'Science, Cora, 3 hours, Away from home').uncheck();
    await pressButton(page, 'Save 5 lessons');
  });

  await test.step('Home has each child’s hours', async () => {
    // Math and Science are core, and only Math is at home.
    const expectedRows = [
      'Ada, 2 days, 11.0 / 1,000 h, 9.0 / 600 core, 3.0 / 400 at home',
      'Ben, 2 days, 11.0 / 1,000 h, 9.0 / 600 core, 3.0 / 400 at home',
      'Cora, 2 days, 8.0 / 1,000 h, 6.0 / 600 core, 3.0 / 400 at home',
      'Dev, 1 day, 5.5 / 1,000 h, 4.5 / 600 core, 1.5 / 400 at home',
    ];
    for (const name of expectedRows) await expect(page.getByRole('button', { name })).toBeVisible();
  });

  await test.step('Dev’s attendance PDF agrees, and lists the sick day', async () => {
    const text = await downloadAttendanceText(page, 'Dev');
    expect(text).toMatch(/Dev.*Missouri.*School days 1 /);
    expect(text).toContain('Hours of instruction 5.50 1,000.00 994.50');
    expect(text).toContain('Core hours 4.50 600.00 595.50');
    expect(text).toContain('Core hours at home 1.50 400.00 398.50');
    expect(text).toContain('Wed, Jan 20 1 5.50 4.50 1.50');
    expect(text).toContain('Jan 21, 2027 Sick day 1');
    expect(text).toContain('Maria Okafor');
  });
});
