import { listEnrollments } from '../db/enrollmentRepository';
import { findTarget, saveTargets } from '../db/targetRepository';
import { assertValid, requireRecord } from '../domain/errors';
import {
  buildTarget,
  findStateRule,
  getStateCodeError,
  parseTargetNumbers,
} from '../domain/targets';

export function createTargetService({ database }) {
  return {
    get: (schoolYearId) => database.read((connection) => findTarget(connection, schoolYearId)),

    listEnrollments: (schoolYearId) =>
      database.read((connection) => listEnrollments(connection, schoolYearId)),

    /** Saves the state and optional custom days and hours. An unchanged state keeps its copied rule. */
    async update({ schoolYearId, stateCode, days, hours }) {
      const numbers = parseTargetNumbers({ days, hours });
      assertValid({ stateCode: getStateCodeError(stateCode), ...numbers.errors });
      await database.transact(async (connection) => {
        const target = requireRecord(
          await findTarget(connection, schoolYearId),
          'targets',
          schoolYearId,
        );
        const stateRule =
          stateCode === target.stateCode ? target.stateRule : findStateRule(stateCode);
        await saveTargets(connection, [{ ...target, ...buildTarget(stateRule, numbers) }]);
      });
    },
  };
}
