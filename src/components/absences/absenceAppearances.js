export const ABSENCE_APPEARANCES = {
  sick: { accent: 'violet', icon: 'thermometer' },
  holiday: { accent: 'sky', icon: 'sunny' },
};
