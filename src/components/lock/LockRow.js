import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useDevice } from '../../hooks/useDevice';
import { usePlan } from '../../hooks/usePlan';
import { useSubmit } from '../../hooks/useSubmit';
import { useGetSecurityLevelQuery } from '../../store/endpoints/lock';
import { selectIsLockEnabled } from '../../store/lockSlice';
import { setLockEnabled } from '../../store/lockThunks';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { openPaywall } from '../ui/navigation';
import { SwitchRow } from '../ui/SwitchRow';
import { useToast } from '../ui/ToastProvider';

const ROW_PROPS = { icon: 'finger-print', accent: 'slate', title: 'App lock' };

/** Reads the level again on resume, as the parent may have left to enroll a biometric. */
function useSecurityLevel() {
  const { appState } = useDevice();
  const { data: securityLevel, refetch } = useGetSecurityLevelQuery();
  useEffect(
    () =>
      appState.subscribe((state) => {
        if (state === 'active') refetch();
      }),
    [appState, refetch],
  );
  return securityLevel;
}

export function LockRow() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { isPaid } = usePlan();
  const isEnabled = useSelector(selectIsLockEnabled);
  const securityLevel = useSecurityLevel();

  const [changeLock] = useSubmit(async (shouldEnable) => {
    const { data: isAuthenticated, error } = await dispatch(setLockEnabled(shouldEnable));
    if (error?.code === 'PAID_PLAN_REQUIRED') openPaywall('lock');
    else if (error) showToast(error.userMessage, 'error');
    else if (isAuthenticated) showToast(shouldEnable ? 'App lock is on' : 'App lock is off');
    else showToast('Your phone couldn’t confirm it’s you, so app lock wasn’t changed.', 'error');
  });

  if (!isPaid && !isEnabled) {
    return (
      <ListRow
        {...ROW_PROPS}
        aria-label="App lock, locked, part of the full version"
        trailing={<Badge label="Upgrade" icon="lock-closed" accent="amber" />}
        onPress={() => openPaywall('lock')}
      />
    );
  }
  const lacksBiometric = !isEnabled && securityLevel !== undefined && securityLevel !== 'biometric';
  return (
    <SwitchRow
      {...ROW_PROPS}
      subtitle={lacksBiometric && 'Set up a face or fingerprint in your phone’s settings first.'}
      isOn={isEnabled}
      disabled={lacksBiometric}
      onChange={changeLock}
    />
  );
}
