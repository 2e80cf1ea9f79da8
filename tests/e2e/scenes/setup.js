import { chooseState, enterStudent } from '../support/onboarding';
import { pickDate, pressButton } from '../support/preview';
import { failQueries, suspendQueries } from '../support/queryFaults';

const AFTER_YEAR_END = '2027-07-01T09:00:00';
const SMALL_FAMILY = { schoolDayCount: 10, photoLessonCount: 0 };

async function openTargetStep(page, stateName) {
  await enterStudent(page, 'Ada');
  await chooseState(page, stateName);
}

export const scenes = [
  { name: 'onboarding-welcome', dataset: 'empty' },
  {
    name: 'onboarding-states',
    dataset: 'empty',
    async prepare(page) {
      await enterStudent(page, 'Ada');
      await pressButton(page, /^State,/);
    },
  },
  {
    name: 'onboarding-target',
    dataset: 'empty',
    prepare: (page) => openTargetStep(page, 'Colorado'),
  },
  {
    name: 'onboarding-target-errors',
    dataset: 'empty',
    async prepare(page) {
      await openTargetStep(page, 'New York');
      await pressButton(page, /^Ada’s grade/);
      await page.getByRole('radio', { name: 'Kindergarten' }).click();
      await page.getByRole('textbox', { name: 'School days' }).fill('0');
      await pressButton(page, 'Continue');
    },
  },
  {
    name: 'onboarding-year',
    dataset: 'empty',
    async prepare(page) {
      await openTargetStep(page, 'Texas');
      await pressButton(page, 'Continue');
    },
  },
  { name: 'settings', path: '/settings', datasetOverrides: SMALL_FAMILY },
  {
    name: 'settings-delete-all',
    path: '/settings',
    dataset: 'newFamily',
    prepare: (page) => pressButton(page, 'Delete all data'),
  },
  {
    name: 'students-crowded',
    path: '/students',
    dataset: 'crowded',
    datasetOverrides: { schoolDayCount: 0, yearCount: 2 },
  },
  {
    name: 'students-archived',
    path: '/students',
    datasetOverrides: SMALL_FAMILY,
    async prepare(page) {
      await pressButton(page, /^Cora/);
      await pressButton(page, /^Archive student/);
      await page.getByRole('button', { name: /^Restore student/ }).waitFor();
      await pressButton(page, 'Back');
      await page.getByText('Cora archived').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'students-error',
    path: '/students',
    dataset: 'newFamily',
    configureDevice: failQueries('FROM enrollments'),
  },
  {
    name: 'student-new',
    path: '/students/new',
    dataset: 'newFamily',
    datasetOverrides: { stateCode: 'PA' },
    prepare: (page) => pressButton(page, 'Save student'),
  },
  {
    name: 'student-edit',
    path: '/students',
    datasetOverrides: SMALL_FAMILY,
    prepare: (page) => pressButton(page, /^Ben/),
  },
  {
    name: 'student-delete',
    path: '/students',
    datasetOverrides: SMALL_FAMILY,
    async prepare(page) {
      await pressButton(page, /^Ben/);
      await pressButton(page, 'Delete student');
    },
  },
  {
    name: 'subjects-crowded',
    path: '/subjects',
    dataset: 'crowded',
    datasetOverrides: { schoolDayCount: 0 },
  },
  {
    name: 'subjects-hidden',
    path: '/subjects',
    dataset: 'newFamily',
    async prepare(page) {
      await pressButton(page, 'Music');
      await pressButton(page, 'Hide subject');
      await page.getByRole('heading', { name: 'Hidden' }).waitFor();
    },
  },
  {
    name: 'subject-edit',
    path: '/subjects',
    dataset: 'newFamily',
    datasetOverrides: { stateCode: 'MO' },
    prepare: (page) => pressButton(page, /^Science/),
  },
  {
    name: 'target-grade-bands',
    path: '/target',
    datasetOverrides: { schoolDayCount: 0, stateCode: 'KS' },
  },
  {
    name: 'target-custom',
    path: '/target',
    datasetOverrides: { schoolDayCount: 0, stateCode: 'CUSTOM', days: 180, hours: 900 },
  },
  {
    name: 'target-loading',
    path: '/target',
    dataset: 'newFamily',
    isLoading: true,
    configureDevice: suspendQueries('FROM enrollments'),
  },
  {
    name: 'school-years-rollover',
    path: '/students',
    dataset: 'newFamily',
    datasetOverrides: { yearCount: 3 },
    async prepare(page) {
      await pressButton(page, /^Ada/);
      await page.getByRole('switch', { name: 'Own target for this student' }).click();
      await page.getByRole('textbox', { name: 'Hours' }).fill('500');
      await pressButton(page, 'Save student');
      await page.getByText('Ada saved').waitFor();
      await page.addInitScript(`globalThis.previewOptions.now = '${AFTER_YEAR_END}'`);
      await page.goto('/school-years');
      await page.getByRole('button', { name: 'Start 2027–28' }).waitFor();
    },
  },
  {
    name: 'school-year-active',
    path: '/school-years',
    dataset: 'newFamily',
    prepare: (page) => pressButton(page, /^2026–27/),
  },
  { name: 'school-year-new', path: '/school-years/new', dataset: 'newFamily' },
  {
    name: 'school-year-excluded-lessons',
    path: '/school-years',
    datasetOverrides: SMALL_FAMILY,
    async prepare(page) {
      await pressButton(page, /^2026–27/);
      await pressButton(page, /^Last day/);
      await pickDate(page, '2027-01-15');
      await pressButton(page, 'Save school year');
    },
  },
  {
    name: 'school-year-overlap',
    path: '/school-years',
    dataset: 'newFamily',
    datasetOverrides: { yearCount: 2 },
    async prepare(page) {
      await pressButton(page, /^2025–26/);
      await pressButton(page, /^Last day/);
      await pickDate(page, '2026-08-15');
      await pressButton(page, 'Save school year');
    },
  },
];
