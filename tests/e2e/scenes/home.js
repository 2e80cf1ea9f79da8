import { pressButton } from '../support/preview';

export function selectStudent(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}

function stallTotals(device) {
  const { openDatabase } = device;
  device.openDatabase = async () => {
    const connection = await openDatabase();
    const getAllAsync = connection.getAllAsync.bind(connection);
    connection.getAllAsync = (sql, ...parameters) =>
      sql.includes('AS coreHours') ? new Promise(() => {}) : getAllAsync(sql, ...parameters);
    return connection;
  };
}

function failTotals(device) {
  const { openDatabase } = device;
  device.openDatabase = async () => {
    const connection = await openDatabase();
    const getAllAsync = connection.getAllAsync.bind(connection);
    connection.getAllAsync = async (sql, ...parameters) => {
      if (sql.includes('AS coreHours')) throw new Error('disk I/O error');
      return getAllAsync(sql, ...parameters);
    };
    return connection;
  };
}

export const scenes = [
  { name: 'home-all' },
  { name: 'home-student', prepare: (page) => selectStudent(page, 'Ada') },
  { name: 'home-empty', dataset: 'newFamily' },
  { name: 'home-loading', dataset: 'newFamily', isLoading: true, configureDevice: stallTotals },
  { name: 'home-error', dataset: 'newFamily', configureDevice: failTotals },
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
  },
  {
    name: 'home-year-picker',
    datasetOverrides: { yearCount: 2, schoolDayCount: 5, photoLessonCount: 0 },
    prepare: (page) => pressButton(page, /^School year/),
  },
];
