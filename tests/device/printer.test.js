import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printer } from '../../src/device/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<html><head></head><body>Report</body></html>';

beforeEach(() => {
  jest.useFakeTimers();
  printToFileAsync.mockReset().mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });
});

test('prints on US Letter and returns the URI', async () => {
  expect(await printer.printToFile(HTML)).toBe('file:///cache/Print/1.pdf');
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 612, height: 792 });
});

test('sets the margins once, in the way that the platform reads', async () => {
  await printer.printToFile(HTML);

  const [{ margins, html }] = printToFileAsync.mock.lastCall;
  expect({ hasOption: Boolean(margins), hasPageRule: html.includes('@page') }).toEqual({
    hasOption: Platform.OS === 'ios',
    hasPageRule: Platform.OS === 'android',
  });
});

test('rejects a print that never settles', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const result = printer.printToFile(HTML).catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toBe('printToFileAsync exceeded 60000 ms');
});

test('starts a print only after the one before it ends', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, {})));
  printer.printToFile(HTML);
  printer.printToFile(HTML);

  await jest.advanceTimersByTimeAsync(999);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(printToFileAsync).toHaveBeenCalledTimes(2);
});
