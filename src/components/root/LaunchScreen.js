import { useEffect, useState } from 'react';

import { STORAGE_KEYS } from '../../config/storageLocations';
import { logError } from '../../domain/errors';
import { useDevice } from '../../hooks/useDevice';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

/** Shown while the database opens. The cached flag tells whether Home's skeleton is what follows. */
export function LaunchScreen() {
  const { storage } = useDevice();
  const [isOnboarded, setIsOnboarded] = useState(false);

  useEffect(() => {
    storage
      .getItem(STORAGE_KEYS.isOnboarded)
      .then(setIsOnboarded, (error) => logError('Reading isOnboarded', error));
  }, [storage]);

  return <Screen header={null}>{isOnboarded && <Skeleton heights={[92, 108, 108, 220]} />}</Screen>;
}
