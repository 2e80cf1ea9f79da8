import { pressButton } from '../support/preview';
import { failQueries, suspendQueries } from '../support/queryFaults';

const TOTALS_SQL = 'AS coreHours';

export function selectStudent(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}

export const scenes = [
  { name: 'home-all' },
  { name: 'home-student', prepare: (page) => selectStudent(page, 'Ada') },
  { name: 'home-empty', dataset: 'newFamily' },
  {
    name: 'home-loading',
    dataset: 'newFamily',
    isLoading: true,
    configureDevice: suspendQueries(TOTALS_SQL),
  },
  { name: 'home-error', dataset: 'newFamily', configureDevice: failQueries(TOTALS_SQL) },
  {
    name: 'home-crowded',
    dataset: 'crowded',
    prepare: (page) => scrollToHeading(page, 'Log again'),
  },
  {
    name: 'home-no-target',
    datasetOverrides: { stateCode: 'CUSTOM', photoLessonCount: 0 },
  },
  {
    name: 'home-target-reached',
    now: '2027-05-20T15:00:00',
    datasetOverrides: { stateCode: 'PA', studentNames: ['Ada'], schoolDayCount: 181 },
  },
  {
    name: 'home-short-days',
    datasetOverrides: { stateCode: 'TN', studentNames: ['Ada'], photoLessonCount: 0 },
  },
  {
    name: 'home-core-hours',
    datasetOverrides: { stateCode: 'MO', studentNames: ['Ada'], photoLessonCount: 0 },
    prepare: (page) => scrollToHeading(page, 'Log again'),
  },
  {
    name: 'home-core-hours-all',
    datasetOverrides: { stateCode: 'MO', photoLessonCount: 0 },
    prepare: (page) => scrollToHeading(page, 'By student'),
  },
  {
    name: 'home-year-picker',
    datasetOverrides: { yearCount: 2, schoolDayCount: 5, photoLessonCount: 0 },
    prepare: (page) => pressButton(page, /^School year/),
  },
];
