import { pickDate, pressButton } from '../support/preview';
import { selectStudent } from './home';

const path = '/calendar';
const TENNESSEE_FAMILY = { stateCode: 'TN', photoLessonCount: 0 };

async function openDaysOff(page, dayName) {
  await pressButton(page, dayName);
  await pressButton(page, 'Mark day off');
}

async function markDaysOff(page, { dayName, reason, endDate }) {
  await openDaysOff(page, dayName);
  await page.getByRole('radio', { name: reason }).click();
  await pressButton(page, /^Last day/);
  await pickDate(page, endDate);
  await pressButton(page, /^Mark \d+ days? off/);
  await page.getByText('Marked off').waitFor();
}

const SICK_DAY = { dayName: /January 22/, reason: 'Sick day', endDate: '2027-01-22' };
const HOLIDAY = { dayName: /January 25/, reason: 'Holiday', endDate: '2027-01-29' };

export const scenes = [
  {
    name: 'calendar-student',
    path,
    datasetOverrides: TENNESSEE_FAMILY,
    async prepare(page) {
      await selectStudent(page, 'Ada');
      await markDaysOff(page, SICK_DAY);
      await markDaysOff(page, HOLIDAY);
      await page.getByText('Marked off').waitFor({ state: 'hidden' });
    },
  },
  { name: 'calendar-empty', path, dataset: 'newFamily' },
  {
    name: 'calendar-crowded',
    path,
    dataset: 'crowded',
    prepare: (page) => pressButton(page, 'Previous month'),
  },
  {
    name: 'calendar-day',
    path,
    datasetOverrides: TENNESSEE_FAMILY,
    prepare: (page) => pressButton(page, /January 20/),
  },
  {
    name: 'calendar-day-off',
    path,
    dataset: 'newFamily',
    async prepare(page) {
      await markDaysOff(page, SICK_DAY);
      await pressButton(page, SICK_DAY.dayName);
    },
  },
  {
    name: 'days-off-form',
    path,
    async prepare(page) {
      await openDaysOff(page, HOLIDAY.dayName);
      await pressButton(page, 'Mark 1 day off');
    },
  },
];
