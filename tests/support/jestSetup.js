import { removeTemporaryDirectories } from './temporaryDirectories';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// expo-router's testing library installs this mock, under which opening a sheet never returns.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// A bottom sheet looks for its native scroll view, which the test renderer does not create.
const SHEET_WARNING = "Couldn't find the scrollable node handle id!";
const printWarning = console.warn;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
    if (message !== SHEET_WARNING) printWarning(message, ...details);
  });
});

afterEach(removeTemporaryDirectories);
