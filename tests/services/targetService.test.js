import { storeEarlierRule } from '../support/stateRules';
import { createTestContext } from '../support/testContext';

const COLORADO = { target: { stateCode: 'CO' } };

async function listRequirements({ services }, schoolYearId) {
  const { students } = await services.progress.getYearProgress(schoolYearId);
  return students.map(({ requirement }) => requirement);
}

test('saving the same state keeps the copied rule', async () => {
  const context = await createTestContext(COLORADO);
  const schoolYearId = context.schoolYear.id;
  await storeEarlierRule(context, { days: 160 });

  await context.services.targets.update({ schoolYearId, stateCode: 'CO', hours: 700 });

  expect(await listRequirements(context, schoolYearId)).toMatchObject([{ days: 160, hours: 700 }]);
});

test('changing one year’s state leaves another year’s target', async () => {
  const context = await createTestContext(COLORADO);
  const { id } = await context.services.schoolYears.rollOver();

  await context.services.targets.update({ schoolYearId: id, stateCode: 'WI' });

  expect(await listRequirements(context, id)).toMatchObject([{ days: null, hours: 875 }]);
  expect(await listRequirements(context, context.schoolYear.id)).toMatchObject([{ hours: 688 }]);
});

test('refuses an unknown state', async () => {
  const { services, schoolYear } = await createTestContext();

  await expect(
    services.targets.update({ schoolYearId: schoolYear.id, stateCode: 'ZZ' }),
  ).rejects.toMatchObject({ fieldErrors: { stateCode: 'Choose your state, or a custom target.' } });
});

test('keeps the target when the dates saved with it are invalid', async () => {
  const { services, schoolYear } = await createTestContext(COLORADO);
  const range = { startDate: '2026-07-01', endDate: '2026-06-01' };

  await expect(
    services.targets.update({ schoolYearId: schoolYear.id, stateCode: 'WI', ...range }),
  ).rejects.toMatchObject({ code: 'INVALID_INPUT' });

  expect(await services.targets.get(schoolYear.id)).toMatchObject({ stateCode: 'CO' });
});

test('onboarding numbers for a grade outside every band do not reach a sibling', async () => {
  const context = await createTestContext({ grade: 0, target: { stateCode: 'NY', hours: 450 } });

  await context.services.students.create({ name: 'Ben', grade: 8 });

  expect(await listRequirements(context, context.schoolYear.id)).toMatchObject([
    { hours: 450 },
    { hours: 990 },
  ]);
});
