import * as fc from 'fast-check';

import { listOrphanFiles } from '../support/backups';
import { silenceWarnings } from '../support/failures';
import { OPERATIONS } from './operations';
import { calculateExpectedTotals, FIRST_YEAR, listStatesWithoutOnePhoto } from './reference';
import { createSystem, readActualRecords, relaunchSystem, runWithFault } from './system';

// FAULT_SEED and FAULT_RUN_COUNT widen the search.
const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 15);
/** Ends shrinking before Jest's timeout, so that a failure prints its counterexample. */
const TIME_LIMIT_MS = 100_000;

function createStepArbitrary(name, { maxCallIndex, input = fc.constant(null) }) {
  const fault = fc.record({
    type: fc.constantFrom('error', 'kill'),
    callIndex: fc.nat(maxCallIndex),
  });
  return fc.record({ name: fc.constant(name), input, fault: fc.option(fault, { freq: 3 }) });
}

const step = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, operation]) => ({
    weight: operation.weight,
    arbitrary: createStepArbitrary(name, operation),
  })),
);

/** A rejection changes nothing, and a kill everything or nothing. A save may report one lost photo. */
function listAllowedStates(records, plan, { outcome, failedPhotoCount }) {
  if (outcome === 'rejected') return [records];
  if (outcome === 'killed') return [records, plan.expectedRecords];
  if (failedPhotoCount > 0) {
    return listStatesWithoutOnePhoto(plan.expectedRecords, plan.newPhotoContents);
  }
  return [plan.expectedRecords];
}

async function expectEqualTotals({ services }, records) {
  const schoolYears = (await services.schoolYears.list()).reverse();
  for (const [yearIndex, { id, isActive }] of schoolYears.entries()) {
    const { students } = await services.progress.getYearProgress(id);
    const actualTotals = students
      .filter(({ totals }) => totals.dayCount > 0)
      .map(({ student, totals: { dayCount, hours } }) => ({
        studentId: student.id,
        dayCount,
        hours,
      }));

    expect(actualTotals).toEqual(calculateExpectedTotals(records, FIRST_YEAR + yearIndex));
    expect(isActive).toBe(yearIndex === records.yearCount - 1);
    expect(students.map(({ grade }) => grade)).toEqual(students.map(() => Math.min(yearIndex, 12)));
  }
}

/** Runs one step, checks the app against the model, and returns the next model and the outcome. */
async function runStep(system, model, { name, input, fault: stepFault }) {
  const plan = await OPERATIONS[name].plan(system, model.records, input);
  if (!plan) return { ...model, outcome: 'skipped' };
  const result = await runWithFault(system, plan.run, stepFault);
  if (result.outcome === 'killed') await relaunchSystem(system);

  const records = await readActualRecords(system);
  expect(listAllowedStates(model.records, plan, result)).toContainEqual(records);
  await expectEqualTotals(system, records);

  const hasNewEntries = records.entries.length > model.records.entries.length;
  const createdEntryCount =
    model.createdEntryCount + (hasNewEntries ? (plan.createdEntryCount ?? 0) : 0);
  expect((await system.services.settings.get()).lifetimeEntryCount).toBe(createdEntryCount);

  // A file whose deletion failed may stay until the next launch, and no longer.
  const hasFailedCall = result.isFaultInjected && result.outcome !== 'killed';
  if (hasFailedCall && (await listOrphanFiles(system)).length > 0) await relaunchSystem(system);
  expect(await listOrphanFiles(system)).toEqual([]);
  return { records, createdEntryCount, outcome: result.outcome };
}

test('random operations with failures and kills lose no record, leave no file and keep totals', async () => {
  silenceWarnings();
  const outcomes = new Set();
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const system = await createSystem();
      const students = system.students.map(({ id }) => ({ id, archived: false }));
      let model = { records: { students, entries: [], yearCount: 1 }, createdEntryCount: 0 };
      for (const each of steps) {
        model = await runStep(system, model, each);
        outcomes.add(`${each.name} ${model.outcome}`);
      }
      await system.connection.closeAsync();
    },
  );

  await fc.assert(property, {
    seed: SEED,
    numRuns: RUN_COUNT,
    unbiased: true,
    interruptAfterTimeLimit: TIME_LIMIT_MS,
  });

  const expectedOutcomes = Object.keys(OPERATIONS).flatMap((name) =>
    ['resolved', 'rejected', 'killed'].map((outcome) => `${name} ${outcome}`),
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(expectedOutcomes));
});
