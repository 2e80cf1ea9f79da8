import { insertEntries } from '../db/entryRepository';
import { getSettings, updateSettings } from '../db/settingsRepository';
import { countRemainingFreeEntries, FREE_ENTRY_LIMIT, getCurrentPlan } from '../domain/entitlement';
import { AppError } from '../domain/errors';

/** Throws PAID_PLAN_REQUIRED unless a paid plan is in force at timestamp now. */
export async function assertPaidPlan(connection, now, featureName) {
  if (getCurrentPlan(await getSettings(connection), now) !== 'free') return;
  throw new AppError('PAID_PLAN_REQUIRED', `${featureName} requires a paid plan`, {
    userMessage: 'This is part of the full version of Hearthbook.',
  });
}

/**
 * Inserts new entries and counts them, inside the caller's transaction. Throws FREE_LIMIT_REACHED,
 * inserting none, when they would pass the free limit.
 */
export async function insertCountedEntries(connection, entries, now) {
  const settings = await getSettings(connection);
  const remainingCount = countRemainingFreeEntries(settings.lifetimeEntryCount);
  if (getCurrentPlan(settings, now) === 'free' && entries.length > remainingCount) {
    throw new AppError(
      'FREE_LIMIT_REACHED',
      `entryCount ${entries.length} exceeds remainingCount ${remainingCount}`,
      { userMessage: `The free version holds ${FREE_ENTRY_LIMIT} lessons.` },
    );
  }
  await insertEntries(connection, entries);
  await updateSettings(connection, {
    lifetimeEntryCount: settings.lifetimeEntryCount + entries.length,
  });
}
