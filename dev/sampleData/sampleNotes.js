export const SAMPLE_NOTES = {
  Math: [
    'Long division, p. 42',
    'Fractions with measuring cups',
    'Times tables review',
    'Area and perimeter',
  ],
  Reading: ['Chapters 6 and 7', 'Read aloud and narration', 'Library morning', 'Poetry teatime'],
  Writing: ['Thank-you letter', 'Copywork and spelling', 'First draft of a short story'],
  Science: [
    'Pond water slides',
    'Bean sprout measurements',
    'Phases of the moon',
    'Simple circuits',
  ],
  History: ['Silk Road map', 'Timeline of ancient Egypt', 'Colonial trades'],
  Art: ['Watercolor skies', 'Clay pinch pots', 'Nature journal'],
  Music: ['Piano scales', 'Folk songs and rhythm'],
  PE: ['Swim lesson', 'Bike ride to the park'],
  Latin: ['First declension', 'Vocabulary cards'],
};
