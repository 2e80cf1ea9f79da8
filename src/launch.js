import { createDatabase } from './db/database';
import { toDate } from './domain/dates';
import { logError } from './domain/errors';
import { createServices } from './services';
import { createStore } from './store/createStore';
import { recoverPendingPhotos } from './store/draftPhotoThunks';
import { selectDraftPhotos } from './store/draftsSlice';

/** Opens the records on device and returns the store. It rejects without changing any record. */
export async function launchApp(device) {
  const database = await createDatabase(await device.openDatabase());
  const services = createServices({ database, device });
  const now = device.clock.getNow();

  const store = createStore(services, {
    session: { isOnboarded: await services.onboarding.isComplete(), today: toDate(now) },
    entitlement: { plan: await services.plan.getCurrent() },
    ...(await services.drafts.load()),
  });

  // Recovery reads the picker's cache directory, so it precedes the clean-up.
  await store
    .dispatch(recoverPendingPhotos())
    .catch((error) => logError('Recovering photos', error));
  await services.storage
    .removeTemporaryFiles(selectDraftPhotos(store.getState()))
    .catch((error) => logError('Removing temporary files', error));
  services.storage.removeOrphanPhotos().catch((error) => logError('Removing orphan photos', error));
  return store;
}
