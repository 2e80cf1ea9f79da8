import { DEFAULT_SUBJECTS } from '../config/defaultSubjects';
import { STORAGE_KEYS } from '../config/storageLocations';
import { saveEnrollments } from '../db/enrollmentRepository';
import { insertSchoolYears, listSchoolYears } from '../db/schoolYearRepository';
import { insertSubjects } from '../db/subjectRepository';
import { saveTargets } from '../db/targetRepository';
import { assertValid, logError } from '../domain/errors';
import { getStudentNameError } from '../domain/names';
import { getSchoolYearErrors, getSchoolYearLabel } from '../domain/schoolYears';
import {
  buildTarget,
  findStateRule,
  getStateCodeError,
  isOutsideGradeBands,
  parseTargetNumbers,
} from '../domain/targets';
import { addStudent } from './studentService';

const NO_NUMBERS = { days: null, hours: null };

export function createOnboardingService({ database, device }) {
  function buildDefaultSubjects() {
    return DEFAULT_SUBJECTS.map((subject, sortOrder) => ({
      ...subject,
      id: device.createId(),
      isDefault: true,
      hidden: false,
      sortOrder,
    }));
  }

  return {
    /** Asks the database, which decides, and refreshes the cached flag. */
    async isComplete() {
      const schoolYears = await database.read(listSchoolYears);
      const isComplete = schoolYears.length > 0;
      await device.storage
        .setItem(STORAGE_KEYS.isOnboarded, isComplete)
        .catch((error) => logError('Caching isOnboarded', error));
      return isComplete;
    },

    /** Creates the first student, the default subjects, the active year and its target. */
    async complete({ name, grade = null, stateCode, days, hours, startDate, endDate }) {
      const numbers = parseTargetNumbers({ days, hours });
      assertValid({
        name: getStudentNameError(name),
        stateCode: getStateCodeError(stateCode),
        ...numbers.errors,
        ...getSchoolYearErrors({ startDate, endDate }),
      });
      const label = getSchoolYearLabel({ startDate, endDate });
      const schoolYear = { id: device.createId(), label, startDate, endDate, isActive: true };
      const schoolYearId = schoolYear.id;
      const stateRule = findStateRule(stateCode);
      // Numbers for a grade that no band covers are the student's, so a sibling keeps the state's.
      const [yearNumbers, studentNumbers] = isOutsideGradeBands(stateRule, grade)
        ? [NO_NUMBERS, numbers]
        : [numbers, NO_NUMBERS];
      const target = buildTarget(stateRule, yearNumbers);

      return database.transact(async (connection) => {
        const student = await addStudent(connection, device, name);
        await insertSubjects(connection, buildDefaultSubjects());
        await insertSchoolYears(connection, [schoolYear]);
        await saveTargets(connection, [{ ...target, id: device.createId(), schoolYearId }]);
        await saveEnrollments(connection, [
          {
            studentId: student.id,
            schoolYearId,
            grade,
            daysOverride: studentNumbers.days,
            hoursOverride: studentNumbers.hours,
          },
        ]);
        return { student, schoolYear };
      });
    },
  };
}
