const FAMILY = {
  seed: 1,
  studentNames: ['Ada', 'Ben', 'Cora'],
  customSubjectNames: ['Latin'],
  stateCode: 'CO',
  yearCount: 1,
  /** School days in each year, ending today in the active one; at most the days that have passed. */
  schoolDayCount: 100,
  lessonsPerDay: 5,
  photoLessonCount: 24,
  settings: { entitlement: 'lifetime' },
};

const BENCHMARK_FAMILY = {
  ...FAMILY,
  studentNames: ['Ada', 'Ben', 'Cora', 'Dev'],
  schoolDayCount: 180,
  lessonsPerDay: 6,
  photoLessonCount: 0,
};

export const DATASETS = {
  sample: FAMILY,
  newFamily: {
    ...FAMILY,
    studentNames: ['Ada'],
    customSubjectNames: [],
    schoolDayCount: 0,
    settings: {},
  },
  crowded: {
    ...FAMILY,
    studentNames: [
      'Alexandria Wilhelmina Featherstonehaugh',
      'Bartholomew Maximilian',
      'Cordelia-Rose Anastasia',
      'Désirée Françoise',
      'Evangeline Josephine',
      'Fitzwilliam Montgomery',
      'Guadalupe Inmaculada',
      'Hieronymus Sebastian',
      'Isabella Konstantina',
      'Jedediah Nathaniel',
    ],
    customSubjectNames: Array.from({ length: 22 }, (_, index) =>
      index % 3 === 0 ? `Comparative World Mythology ${index + 1}` : `Elective ${index + 1}`,
    ),
    stateCode: 'MO',
    schoolDayCount: 40,
    photoLessonCount: 3,
  },
  oneYear: BENCHMARK_FAMILY,
  tenYears: { ...BENCHMARK_FAMILY, yearCount: 10 },
};
