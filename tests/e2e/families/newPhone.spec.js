import { chooseBackupFile, downloadBackup } from '../support/backup';
import { buyAndImport, openImport, showPreview } from '../support/import';
import { chooseState, enterStudent } from '../support/onboarding';
import { expect, openPreview, pressButton, test } from '../support/preview';
import { downloadPages, joinText, openReportsWithNames } from '../support/reports';

const LAST_DAY_OF_YEAR = '2027-06-30T18:00:00';
const FIRST_DAY_OF_NEXT_YEAR = '2027-07-01T09:00:00';

// 20 days of 1.5 + 0.75 hours and the year's last day with 2: 21 days and 47 hours.
const LESSONS_CSV = [
  'date,student,subject,hours',
  ...Array.from({ length: 20 }, (_, index) => [
    `9/${index + 1}/2026,Nora,Math,1.5`,
    `9/${index + 1}/2026,Nora,Reading,0.75`,
  ]).flat(),
  '6/30/2027,Nora,Science,2',
].join('\n');

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function expectTotals(page, { days, hours }) {
  await expect(page.getByLabel(`School days, ${days}`)).toBeVisible();
  await expect(page.getByLabel(`Hours, ${hours}`)).toBeVisible();
}

async function setUpSixthGraderInNewYork(page) {
  await enterStudent(page, 'Nora');
  await chooseState(page, 'New York');
  await pressButton(page, /^Nora’s grade/);
  await page.getByRole('radio', { name: 'Grade 6' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish setup');
}

/** Records 2026–27 and, once it has ended, returns its attendance PDF's text and a backup's path. */
async function recordYearOnOldPhone(page) {
  await openPreview(page, { dataset: 'empty', now: LAST_DAY_OF_YEAR });
  await setUpSixthGraderInNewYork(page);
  await openImport(page);
  await showPreview(page, LESSONS_CSV);
  await buyAndImport(page, 'Import 41 lessons');

  await page.addInitScript(`globalThis.previewOptions.now = '${FIRST_DAY_OF_NEXT_YEAR}'`);
  await page.reload();
  await openReportsWithNames(page, 'Dana Whitlock');
  const pdfText = joinText(await downloadPages(page, 'Attendance'));

  await openTab(page, 'Settings');
  await pressButton(page, /^Back up and restore/);
  return { pdfText, backupPath: await downloadBackup(page) };
}

/** Runs in the page. The store account owns nothing until signInToStore() is called. */
function exposeStoreSignIn({ billing }) {
  globalThis.signInToStore = () => billing.setEntitlement({ plan: 'lifetime', expiresAt: null });
}

test('a family moves to a new phone, starts 2027–28 and prints last year unchanged', async ({
  browser,
  page,
}) => {
  const oldPhonePage = await browser.newPage();
  const { pdfText, backupPath } = await recordYearOnOldPhone(oldPhonePage);
  expect(pdfText).toMatch(/Nora.*Dana Whitlock.*School days 21 180 159.*47\.00 900\.00 853\.00/);

  await test.step('restore the records from Onboarding', async () => {
    await openPreview(page, {
      dataset: 'empty',
      now: FIRST_DAY_OF_NEXT_YEAR,
      configureDevice: exposeStoreSignIn,
    });
    await pressButton(page, 'Restore from a backup');
    await chooseBackupFile(page, backupPath);
    await pressButton(page, 'Restore this backup');
    await expectTotals(page, { days: '21 of 180', hours: '47.0 of 900' });
  });
  await oldPhonePage.close();

  await test.step('restore the purchase, which the backup does not carry', async () => {
    await pressButton(page, /See plans$/);
    await page.evaluate(() => globalThis.signInToStore());
    await pressButton(page, 'Restore purchase');
    await expect(page.getByText('Your purchase is restored.')).toBeVisible();
  });

  await test.step('start 2027–28 in grade 7 and log its first lesson', async () => {
    await pressButton(page, 'Start 2027–28');
    await expectTotals(page, { days: '0 of 180', hours: '0.0 of 990' });
    await pressButton(page, 'New lesson');
    await page.getByRole('radio', { name: 'Math' }).click();
    await page.getByRole('textbox', { name: 'Hours' }).fill('1');
    await pressButton(page, 'Save lesson');
    await expectTotals(page, { days: '1 of 180', hours: '1.0 of 990' });
  });

  await test.step('print 2026–27 as the old phone did', async () => {
    await openTab(page, 'Reports');
    await pressButton(page, 'School year, 2027–28');
    await page.getByRole('radio', { name: /^2026–27/ }).click();
    const reprintedText = joinText(await downloadPages(page, 'Attendance'));
    expect(reprintedText).toBe(pdfText);
  });
});
