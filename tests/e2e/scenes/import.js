import { chooseFile, showPreview } from '../support/import';
import { pressButton } from '../support/preview';

const PATH = '/import';

const FAMILY_LOG = `Our school log,,,,,
Date,Child,Course,Time,What we did,Mood
3/2/2026,Ada,Math,1:30,"Fractions, p. 12",Happy
3/2/2026,José,Reading,40 min,Frog and Toad,
3/4/2026,Ada,Français,0.5,,
3/5/2026,José,Science,all morning,Pond study,
Total,,,2:40,,`;

const LARGE_LOG = [
  'date,student,subject,hours',
  ...Array.from({ length: 1000 }, () => [
    '2026-03-02,Alexandria Wilhelmina Featherstonehaugh,Comparative World Mythology 2,1',
    'Early March,Bartholomew Maximilian,Math,1',
    '2026-03-03,Bartholomew Maximilian,,1',
    '2026-03-04,Bartholomew Maximilian,Math,45',
  ]).flat(),
].join('\n');

export const scenes = [
  { name: 'import-start', path: PATH, dataset: 'newFamily' },
  {
    name: 'import-refused',
    path: PATH,
    dataset: 'newFamily',
    prepare: (page) => chooseFile(page, Buffer.from('José', 'latin1')),
  },
  {
    name: 'import-columns',
    path: PATH,
    dataset: 'newFamily',
    prepare: (page) => chooseFile(page, FAMILY_LOG),
  },
  {
    name: 'import-columns-question',
    path: PATH,
    async prepare(page) {
      const content = 'Date;Subject;Minutes\n01.09.2026;Math;45';
      await chooseFile(page, content, 'Homeschool_attendance_and_hours_final_copy_2.csv');
      await page.getByRole('radio', { name: 'Ben' }).click();
      await pressButton(page, 'Preview import');
    },
  },
  {
    name: 'import-preview',
    path: PATH,
    dataset: 'newFamily',
    prepare: (page) => showPreview(page, FAMILY_LOG),
  },
  {
    name: 'import-preview-locked',
    path: PATH,
    dataset: 'newFamily',
    prepare: (page) => showPreview(page, LARGE_LOG),
  },
  {
    name: 'import-preview-empty',
    path: PATH,
    dataset: 'newFamily',
    prepare: (page) => showPreview(page, 'Date,Subject,Hours\nLast week,Math,1'),
  },
  {
    name: 'import-preview-questions',
    path: PATH,
    dataset: 'newFamily',
    prepare: (page) => showPreview(page, 'Date,Subject,Hours\nMon 9/14,Math,1\n,Art,1\n,PE,1'),
  },
  {
    name: 'import-rejected-rows',
    path: PATH,
    dataset: 'newFamily',
    async prepare(page) {
      await showPreview(page, LARGE_LOG);
      await pressButton(page, 'See all 3,000');
    },
  },
  {
    name: 'import-result',
    path: PATH,
    dataset: 'newFamily',
    async prepare(page) {
      await showPreview(page, FAMILY_LOG);
      await pressButton(page, 'Import 3 lessons');
      await page.getByText('3 lessons imported').waitFor();
    },
  },
];
