import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { createFamilyContext } from '../support/backups';
import { silenceWarnings } from '../support/failures';
import { backgroundApp, press, relaunchApp, renderApp, settleApp } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

async function openBackupScreen(settings = { entitlement: 'free' }) {
  const context = await createFamilyContext({ settings });
  const shareFile = jest.spyOn(context.device.sharing, 'shareFile');
  await renderApp(context, '/backup');
  return { ...context, shareFile };
}

async function makeBackup() {
  await press('Back up now');
  await screen.findByText('Did you save the backup?');
}

/** Holds a backup at its check for free space, and returns the function that resumes it. */
function suspendBackup({ device }) {
  let resumeBackup;
  device.files.getAvailableBytes = () => new Promise((resolve) => (resumeBackup = resolve));
  return () => resumeBackup(null);
}

function waitUntilBackupEnds() {
  return waitForElementToBeRemoved(() =>
    screen.queryByText('Making your backup', { includeHiddenElements: true }),
  );
}

describe('Back up and restore', () => {
  test('says that the file is not encrypted', async () => {
    await openBackupScreen();

    expect(screen.getByText(/The file is not encrypted/)).toBeOnTheScreen();
  });

  test('hands a zip file to the share sheet on the free plan', async () => {
    const { shareFile } = await openBackupScreen();

    await makeBackup();

    expect(shareFile.mock.calls).toEqual([
      [expect.stringMatching(/Hearthbook backup 2027-01-21\.zip$/), 'application/zip'],
    ]);
  });

  test('records the backup once the parent confirms that it was saved', async () => {
    await openBackupScreen();
    await makeBackup();

    await press('Yes, I saved it');

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('records no backup that the parent did not confirm', async () => {
    const context = await openBackupScreen();
    await makeBackup();

    await press('Not yet');
    await relaunchApp(context, '/backup');

    expect(screen.getByText('Never')).toBeOnTheScreen();
  });

  test('shares the same file again', async () => {
    const { shareFile } = await openBackupScreen();
    await makeBackup();

    await press('Share it again');

    expect(shareFile).toHaveBeenCalledTimes(2);
  });

  test('says how many work samples were missing', async () => {
    const { device } = await openBackupScreen();
    await device.files.remove(device.files.resolveDocument('photos'));

    await makeBackup();

    expect(screen.getByText(/^2 work samples couldn’t be found/)).toBeOnTheScreen();
  });

  test('shares nothing after Cancel', async () => {
    const { shareFile, ...context } = await openBackupScreen();
    const resumeBackup = suspendBackup(context);
    await press('Back up now');

    await press('Cancel');
    resumeBackup();

    await waitUntilBackupEnds();
    expect(shareFile).not.toHaveBeenCalled();
  });

  test('shares a backup that finishes behind the lock only after unlocking', async () => {
    const { shareFile, ...context } = await openBackupScreen({
      entitlement: 'lifetime',
      lockEnabled: true,
    });
    const resumeBackup = suspendBackup(context);
    await press('Back up now');
    jest.spyOn(context.device.authentication, 'authenticate').mockResolvedValueOnce(false);
    await backgroundApp(context, 61_000);
    resumeBackup();
    await waitUntilBackupEnds();
    await settleApp();
    expect(shareFile).not.toHaveBeenCalled();

    await press('Try again');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test('names low storage as the cause of a failure', async () => {
    const { device } = await openBackupScreen();
    device.files.getAvailableBytes = async () => 0;

    await press('Back up now');

    expect(screen.getByRole('alert')).toHaveTextContent(/low on storage/);
  });

  test('says so when the share sheet does not open', async () => {
    silenceWarnings();
    const { shareFile } = await openBackupScreen();
    shareFile.mockRejectedValue(new Error('No activity found'));

    await press('Back up now');

    expect(await screen.findByRole('alert')).toHaveTextContent(/share sheet didn’t open/);
  });

  test('opens from a row of Settings that gives the last backup', async () => {
    const lastBackupAt = new Date('2027-01-15T18:00:00').getTime();
    await renderApp(await createTestContext({ settings: { lastBackupAt } }), '/settings');

    await press('Back up and restore, 6 days ago');

    expect(screen).toHavePathname('/backup');
  });
});

describe('the reminder on Home', () => {
  async function openHomeAfterMonth() {
    const context = await createTestContext({ now: '2026-12-01T09:00:00' });
    await logLessons(context, [{}]);
    context.device.clock.setNow('2027-01-21T09:00:00');
    await renderApp(context);
    return context;
  }

  test('stays dismissed after a relaunch', async () => {
    const context = await openHomeAfterMonth();

    await press('Remind me later');
    await relaunchApp(context);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('leads to a backup, after which it is gone', async () => {
    await openHomeAfterMonth();

    await press('Back up');
    await makeBackup();
    await press('Yes, I saved it');
    await press('Back');

    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
