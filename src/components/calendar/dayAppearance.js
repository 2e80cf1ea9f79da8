import { ABSENCE_APPEARANCES } from '../absences/absenceAppearances';

/** The look of each value of getDayKind. Each differs from the others in shape as well as color. */
export const DAY_APPEARANCES = {
  full: { accent: 'green' },
  short: { accent: 'amber', isDashed: true },
  ...ABSENCE_APPEARANCES,
};

export function getDayFill({ accent, isDashed }, accents) {
  const { soft, mark } = accents[accent];
  const border = isDashed && { borderWidth: 1.5, borderStyle: 'dashed', borderColor: mark };
  return { backgroundColor: soft, ...border };
}
