import { updateSettings } from '../db/settingsRepository';
import { AppError, logError } from '../domain/errors';
import { assertPaidPlan } from './planLimits';

export function createLockService({ database, device }) {
  let openPrompt = null;

  const getSecurityLevel = () => device.authentication.getSecurityLevel();

  /** Android cancels a second prompt, so concurrent callers share the open one's result. */
  function authenticate(promptMessage) {
    openPrompt ??= device.authentication
      .authenticate(promptMessage)
      .catch((error) => {
        logError('Authentication', error);
        return false;
      })
      .finally(() => {
        openPrompt = null;
      });
    return openPrompt;
  }

  function saveLockEnabled(lockEnabled) {
    return database.transact((connection) => updateSettings(connection, { lockEnabled }));
  }

  /** A failed write must not keep the parent out; the next unlock repeats it. */
  async function disableAfterUnlock(status) {
    await saveLockEnabled(false).catch((error) => logError('Disabling the lock', error));
    return status;
  }

  return {
    getSecurityLevel,

    /** Returns false, changing nothing, when authentication fails. */
    async enable() {
      await database.read((connection) =>
        assertPaidPlan(connection, device.clock.getNow(), 'The lock'),
      );
      const securityLevel = await getSecurityLevel();
      if (securityLevel !== 'biometric') {
        throw new AppError('BIOMETRIC_NOT_ENROLLED', `securityLevel is ${securityLevel}`, {
          userMessage: 'Set up a face or fingerprint in your phone’s settings first.',
        });
      }
      if (!(await authenticate('Turn on app lock'))) return false;
      await saveLockEnabled(true);
      return true;
    },

    /** Returns false, changing nothing, when authentication fails. */
    async disable() {
      const canAuthenticate = (await getSecurityLevel()) !== 'none';
      if (canAuthenticate && !(await authenticate('Turn off app lock'))) return false;
      await saveLockEnabled(false);
      return true;
    },

    /**
     * Returns 'unlocked' or 'failed', or the reason that it disabled the lock: 'passcodeRemoved',
     * as no prompt can then succeed, or 'planEnded' when getPlan() resolves to 'free'.
     */
    async unlock(promptMessage, getPlan) {
      if ((await getSecurityLevel()) === 'none') return disableAfterUnlock('passcodeRemoved');
      if (!(await authenticate(promptMessage))) return 'failed';
      return (await getPlan()) === 'free' ? disableAfterUnlock('planEnded') : 'unlocked';
    },
  };
}
