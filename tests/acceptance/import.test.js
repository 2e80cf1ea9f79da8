import { screen } from '@testing-library/react-native';

import { failNextStatement, silenceWarnings } from '../support/failures';
import { CSV_HEADER, writePickedFile } from '../support/importFiles';
import { press, renderApp } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

const ROW = '2026-09-01,Ada,Math,1,';

async function chooseFile(context, content) {
  context.device.documentPicker.pickFile = async () => ({
    uri: await writePickedFile(context, content),
    name: 'lessons.csv',
  });
  await renderApp(context, '/import');
  await press('Choose a CSV file');
}

async function previewLines(context, lines) {
  await chooseFile(context, lines.join('\n'));
  await press('Preview import');
}

function listStoredEntries({ connection }) {
  return connection.getAllAsync(
    'SELECT date, name AS student, hours FROM entries JOIN students ON students.id = studentId',
  );
}

test('imports a file and reports the result', async () => {
  const context = await createTestContext();
  await previewLines(context, [CSV_HEADER, ROW]);

  await press('Import 1 lesson');

  expect(screen.getByText('1 lesson imported')).toBeOnTheScreen();
  expect(await listStoredEntries(context)).toEqual([
    { date: '2026-09-01', student: 'Ada', hours: 1 },
  ]);
});

test('stays on the first step when the picker is cancelled', async () => {
  await renderApp(await createTestContext(), '/import');

  await press('Choose a CSV file');

  expect(screen.getByText('Bring in your earlier lessons')).toBeOnTheScreen();
});

test('explains text that cannot be decoded', async () => {
  await chooseFile(await createTestContext(), Buffer.from('José', 'latin1'));

  expect(screen.getByRole('alert')).toHaveTextContent(/save it as “CSV UTF-8”/);
});

test('names the columns that are not imported', async () => {
  await chooseFile(await createTestContext(), `${CSV_HEADER},Mood\n${ROW},Happy`);

  expect(screen.getByText('Not imported: “Mood”.')).toBeOnTheScreen();
});

test('uses a column that the parent matches', async () => {
  await chooseFile(await createTestContext(), 'Date,Subject,Dauer\n2026-09-01,Math,90');

  await press('Minutes, No column');
  await press('Dauer, 90', 'radio');
  await press('Preview import');

  expect(screen.getByText(/^1\.5 h/)).toBeOnTheScreen();
});

describe('without a student column', () => {
  const LINES = ['Date,Subject,Hours', '2026-09-01,Math,1'];

  test('asks whose lessons they are', async () => {
    await previewLines(await createTestContext({ studentNames: ['Ada', 'Ben'] }), LINES);

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose whose lessons these are/);
  });

  test('gives the lessons to the chosen student', async () => {
    const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
    await chooseFile(context, LINES.join('\n'));

    await press('Ben', 'radio');
    await press('Preview import');
    await press('Import 1 lesson');

    expect(await listStoredEntries(context)).toMatchObject([{ student: 'Ben' }]);
  });
});

test('previews new students, subjects and school years', async () => {
  await previewLines(await createTestContext(), [CSV_HEADER, '2025-09-01,Ben,Latin,1,']);

  for (const name of ['Ben', 'Latin', '2025–26']) expect(screen.getByText(name)).toBeOnTheScreen();
});

test('lists rounded hours', async () => {
  await previewLines(await createTestContext(), [CSV_HEADER, '2026-09-01,Ada,Math,40 min,']);

  await press(/^Rounded hours/);

  expect(screen.getByText('40 min becomes 0.75 h')).toBeOnTheScreen();
});

test('says that dates are read month first, and switches to day first', async () => {
  await previewLines(await createTestContext(), [CSV_HEADER, '9/1/2026,Ada,Math,1,']);
  expect(
    screen.getByText('Dates are read month first: 9/1/2026 is Sep 1, 2026.'),
  ).toBeOnTheScreen();

  await press('Read day first');

  expect(screen.getByText('Dates are read day first: 9/1/2026 is Jan 9, 2026.')).toBeOnTheScreen();
});

test('asks for the order of dates with periods', async () => {
  await previewLines(await createTestContext(), [CSV_HEADER, '01.09.2026,Ada,Math,1,']);

  await press('Day first');

  expect(screen.getByText(/01\.09\.2026 is Sep 1, 2026/)).toBeOnTheScreen();
});

test.each([
  ['Use 2026–27', '2026-09-14'],
  ['Use 2025–26', '2025-09-14'],
])('completes a date without a year after %s', async (buttonName, date) => {
  const context = await createTestContext();
  await previewLines(context, [CSV_HEADER, '14-Sep,Ada,Math,1,']);

  await press(buttonName);
  await press('Import 1 lesson');

  expect(await listStoredEntries(context)).toMatchObject([{ date }]);
});

test('keeps the chosen year when empty dates are then filled from above', async () => {
  await previewLines(await createTestContext(), [CSV_HEADER, '9/14,Ada,Math,1,', ',,Art,1,']);

  await press('Use 2026–27');
  await press('Use the row above');

  expect(screen.getByText('2 h · Sep 14, 2026')).toBeOnTheScreen();
});

test('warns of a lesson over six hours', async () => {
  await previewLines(await createTestContext(), [CSV_HEADER, '2026-09-01,Ada,Math,10:00,']);

  expect(screen.getByText(/^1 lesson is over 6 hours/)).toBeOnTheScreen();
});

test('shows a rejected row with its line number and reason', async () => {
  await previewLines(await createTestContext(), [CSV_HEADER, ROW, '', '2026-09-01,Ada,Math,lots,']);

  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText(/“lots” isn’t a length of time/)).toBeOnTheScreen();
});

test('filters rejected rows by their problem', async () => {
  const undatedRows = Array(4).fill(',Ada,Math,1,');
  await previewLines(await createTestContext(), [CSV_HEADER, ...undatedRows, '2026-09-01,Ada,,1,']);

  await press('See all 5');
  await press('Subject (1)', 'radio');

  expect(screen.getByText(/^Line /)).toHaveTextContent('Line 6');
});

test('offers no import when every lesson is already present', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ date: '2026-09-01' }]);

  await previewLines(context, [CSV_HEADER, ROW]);

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('goes back from the preview to the columns', async () => {
  await previewLines(await createTestContext(), [CSV_HEADER, ROW]);

  await press('Back');

  expect(screen.getByText('Check the columns')).toBeOnTheScreen();
});

test('keeps the preview for a retry after a failed write', async () => {
  silenceWarnings();
  const context = await createTestContext();
  await previewLines(context, [CSV_HEADER, ROW]);
  failNextStatement(context, 'INTO entries');

  await press('Import 1 lesson');
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  await press('Import 1 lesson');

  expect(await listStoredEntries(context)).toHaveLength(1);
});

test('shows the imported lessons on Home', async () => {
  await previewLines(await createTestContext(), [CSV_HEADER, `${ROW}Fractions`]);

  await press('Import 1 lesson');
  await press('Done');

  expect(screen.getByText(/Fractions/)).toBeOnTheScreen();
});

describe('past the free limit', () => {
  async function importTwoLessons() {
    const context = await createTestContext({ settings: { lifetimeEntryCount: 13 } });
    await previewLines(context, [CSV_HEADER, ROW, ROW]);
    await press('Import 2 lessons');
    return context;
  }

  test('opens the Paywall and writes nothing', async () => {
    const context = await importTwoLessons();

    expect(screen.getByText(/Nothing has been imported yet/)).toBeOnTheScreen();
    expect(await listStoredEntries(context)).toEqual([]);
  });

  test('returns to the same preview after a purchase', async () => {
    const context = await importTwoLessons();

    await press('Buy lifetime');
    await press('Import 2 lessons');

    expect(await listStoredEntries(context)).toHaveLength(2);
  });
});
