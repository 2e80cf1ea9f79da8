// A grade is an integer from 0 (kindergarten) to 12, or null when not set.
const MAX_GRADE = 12;

export const GRADES = Array.from({ length: MAX_GRADE + 1 }, (_, grade) => grade);

export function formatGrade(grade) {
  return grade === 0 ? 'Kindergarten' : `Grade ${grade}`;
}

/** Gives "Grades 1–6", "Grades K–6", or the name of a single grade. */
export function formatGradeRange({ fromGrade, toGrade }) {
  if (fromGrade === toGrade) return formatGrade(fromGrade);
  return `Grades ${fromGrade === 0 ? 'K' : fromGrade}–${toGrade}`;
}

export function getNextGrade(grade) {
  return grade === null ? null : Math.min(grade + 1, MAX_GRADE);
}
