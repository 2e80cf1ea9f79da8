import { listEnrollments } from '../db/enrollmentRepository';
import { findTarget, saveTargets } from '../db/targetRepository';
import { assertValid, requireRecord } from '../domain/errors';
import {
  buildTarget,
  chooseStateRule,
  getStateCodeError,
  parseTargetNumbers,
} from '../domain/targets';
import { changeSchoolYearDates } from './schoolYearService';

export function createTargetService({ database }) {
  return {
    get: (schoolYearId) => database.read((connection) => findTarget(connection, schoolYearId)),

    listEnrollments: (schoolYearId) =>
      database.read((connection) => listEnrollments(connection, schoolYearId)),

    /** Saves the state, optional custom days and hours, and the year's dates when given. */
    async update({ schoolYearId, stateCode, usesLatestRule, days, hours, startDate, endDate }) {
      const numbers = parseTargetNumbers({ days, hours });
      assertValid({ stateCode: getStateCodeError(stateCode), ...numbers.errors });
      await database.transact(async (connection) => {
        const target = requireRecord(
          await findTarget(connection, schoolYearId),
          'targets',
          schoolYearId,
        );
        const stateRule = chooseStateRule(target, { stateCode, usesLatestRule });
        await saveTargets(connection, [{ ...target, ...buildTarget(stateRule, numbers) }]);
        if (startDate)
          await changeSchoolYearDates(connection, { id: schoolYearId, startDate, endDate });
      });
    },
  };
}
