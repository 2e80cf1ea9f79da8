import { attachPhotos } from '../support/entryForm';
import { pickDate, pressButton } from '../support/preview';

const openForm = (page) => pressButton(page, 'New lesson');

async function fillForm(page) {
  await openForm(page);
  await page.getByRole('radio', { name: 'Science' }).click();
  await page.getByLabel('Notes').fill('Pond water slides. Drew three organisms and labeled them.');
}

async function startTimer(page, minuteCount) {
  await fillForm(page);
  await pressButton(page, 'Timer');
  await pressButton(page, 'Start');
  await page.evaluate((minutes) => globalThis.advanceClock(minutes * 60_000), minuteCount);
}

function exposeClock(device) {
  const { getNow } = device.clock;
  globalThis.advanceClock = (milliseconds) => {
    device.clock.getNow = () => getNow() + milliseconds;
  };
}

export const scenes = [
  { name: 'form-empty', dataset: 'newFamily', prepare: openForm },
  { name: 'form-crowded', dataset: 'crowded', prepare: openForm },
  {
    name: 'form-filled',
    async prepare(page) {
      await fillForm(page);
      await attachPhotos(page, ['science.jpg', 'art.jpg']);
    },
  },
  {
    name: 'form-errors',
    dataset: 'newFamily',
    async prepare(page) {
      await openForm(page);
      await page.getByLabel('Hours', { exact: true }).fill('13');
      await pressButton(page, 'Save lesson');
    },
  },
  {
    name: 'form-add-subject',
    dataset: 'newFamily',
    async prepare(page) {
      await openForm(page);
      await pressButton(page, 'Add subject');
      await page.getByLabel('Subject name').fill('math');
      await pressButton(page, 'Save subject');
    },
  },
  {
    name: 'form-outside-school-years',
    async prepare(page) {
      await fillForm(page);
      await pressButton(page, 'Other date');
      await pickDate(page, '2026-05-04');
      await pressButton(page, 'Save for 3 students');
      await page.getByRole('dialog', { name: 'Saved outside your school years' }).waitFor();
    },
  },
  {
    name: 'form-edit',
    async prepare(page) {
      await page
        .getByRole('button', { name: /^\w+, Today/ })
        .first()
        .click();
      await pressButton(page, 'Edit');
    },
  },
  {
    name: 'form-after-long-timer',
    configureDevice: exposeClock,
    async prepare(page) {
      await startTimer(page, 16 * 60);
      await pressButton(page, 'Stop');
    },
  },
  {
    name: 'form-discard',
    dataset: 'newFamily',
    async prepare(page) {
      await fillForm(page);
      await pressButton(page, 'Close');
    },
  },
  {
    name: 'form-camera-denied',
    dataset: 'newFamily',
    configureDevice: (device) => {
      device.imagePicker = { ...device.imagePicker, requestCameraPermission: async () => false };
    },
    async prepare(page) {
      await openForm(page);
      await pressButton(page, 'Take a photo with the camera');
    },
  },
  {
    name: 'timer-ready',
    dataset: 'newFamily',
    async prepare(page) {
      await openForm(page);
      await pressButton(page, 'Timer');
    },
  },
  { name: 'timer-running', configureDevice: exposeClock, prepare: (page) => startTimer(page, 40) },
  {
    name: 'timer-paused',
    dataset: 'crowded',
    configureDevice: exposeClock,
    async prepare(page) {
      await startTimer(page, 11 * 60 + 20);
      await pressButton(page, 'Pause');
    },
  },
  {
    name: 'timer-on-home',
    configureDevice: exposeClock,
    async prepare(page) {
      await startTimer(page, 24);
      await pressButton(page, 'Back');
      await pressButton(page, 'Close');
    },
  },
];
