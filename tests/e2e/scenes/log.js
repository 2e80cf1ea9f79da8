import { openFirstLesson, openLessonWithPhotos } from '../support/log';
import { pickDate, pressButton } from '../support/preview';
import { failQueries, suspendQueries } from '../support/queryFaults';

const PAGE_SQL = 'ORDER BY entries.date DESC, creationOrder LIMIT';
const REPEAT_PATH = '/repeat?sourceDate=2027-01-20';

async function search(page, text) {
  await pressButton(page, 'Search');
  await page.getByLabel('Search notes').fill(text);
}

function hidePhotoFiles(device) {
  const { files } = device;
  globalThis.hidePhotoFiles = () => {
    files.resolveDocument = () => 'data:image/jpeg,';
  };
}

export const scenes = [
  { name: 'log', path: '/log' },
  { name: 'log-empty', path: '/log', dataset: 'newFamily' },
  { name: 'log-error', path: '/log', dataset: 'newFamily', configureDevice: failQueries(PAGE_SQL) },
  {
    name: 'log-loading',
    path: '/log',
    dataset: 'newFamily',
    configureDevice: suspendQueries(PAGE_SQL),
    isLoading: true,
  },
  { name: 'log-search', path: '/log', dataset: 'crowded', prepare: (page) => search(page, 'map') },
  { name: 'log-no-match', path: '/log', prepare: (page) => search(page, 'volcano') },
  {
    name: 'log-student-filter',
    path: '/log',
    dataset: 'crowded',
    prepare: (page) => pressButton(page, 'Student, All students'),
  },
  { name: 'lesson', path: '/log', dataset: 'newFamily', prepare: openLessonWithPhotos },
  {
    name: 'lesson-crowded',
    path: '/log',
    dataset: 'crowded',
    async prepare(page) {
      await pressButton(page, 'Subject, All subjects');
      await page.getByRole('radio', { name: 'Comparative World Mythology 1', exact: true }).click();
      await openFirstLesson(page, /^Comparative/);
    },
  },
  {
    name: 'lesson-delete',
    path: '/log',
    async prepare(page) {
      await openFirstLesson(page, /1 photo/);
      await pressButton(page, 'Delete lesson');
    },
  },
  { name: 'lesson-not-found', path: '/entries/unknown', dataset: 'newFamily' },
  {
    name: 'photo-viewer',
    path: '/log',
    dataset: 'newFamily',
    async prepare(page) {
      await openLessonWithPhotos(page);
      await pressButton(page, 'View photo 2 of 3');
    },
  },
  {
    name: 'photo-missing',
    path: '/log',
    configureDevice: hidePhotoFiles,
    async prepare(page) {
      await openFirstLesson(page, /1 photo/);
      await page.evaluate(() => globalThis.hidePhotoFiles());
      await pressButton(page, 'View photo 1 of 1');
    },
  },
  { name: 'repeat', path: REPEAT_PATH },
  {
    name: 'repeat-crowded',
    path: REPEAT_PATH,
    dataset: 'crowded',
    async prepare(page) {
      await pressButton(page, 'Other date');
      await pickDate(page, '2027-01-17');
    },
  },
  { name: 'repeat-empty', path: REPEAT_PATH, dataset: 'newFamily' },
];
