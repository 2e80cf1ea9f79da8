import { findTarget, saveTargets } from '../../src/db/targetRepository';

/** Changes the active year's copied rule, as if an earlier version of the app had bundled it. */
export function storeEarlierRule({ database, schoolYear }, changes) {
  return database.transact(async (connection) => {
    const target = await findTarget(connection, schoolYear.id);
    const stateRule = { ...target.stateRule, checkedOn: '2025-01-01', ...changes };
    await saveTargets(connection, [{ ...target, stateRule }]);
  });
}
