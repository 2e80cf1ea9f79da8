// A grade is an integer from 0 (kindergarten) to 12, or null when not set.
const MAX_GRADE = 12;

export const GRADES = Array.from({ length: MAX_GRADE + 1 }, (_, grade) => grade);

export function formatGrade(grade) {
  return grade === 0 ? 'Kindergarten' : `Grade ${grade}`;
}

export function getNextGrade(grade) {
  return grade === null ? null : Math.min(grade + 1, MAX_GRADE);
}
