import { screen } from '@testing-library/react-native';

import { press, settleApp } from './renderApp';

const MAX_SETTLE_COUNT = 50;

export async function waitUntilReportEnds() {
  for (let count = 0; count < MAX_SETTLE_COUNT; count += 1) {
    if (!screen.queryByText('Making your report')) return;
    await settleApp();
  }
  throw new Error(`The report is still running after ${MAX_SETTLE_COUNT} calls of settleApp`);
}

export async function pressCreate() {
  await press('Create and share');
  await waitUntilReportEnds();
}
