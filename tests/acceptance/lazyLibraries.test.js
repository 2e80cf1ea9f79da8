import { press, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const mockLoadedLibraries = [];

function mockLoadLibrary(name) {
  mockLoadedLibraries.push(name);
  return jest.requireActual(name);
}

jest.mock('fflate', () => mockLoadLibrary('fflate'));
jest.mock('papaparse', () => mockLoadLibrary('papaparse'));
jest.mock('pdf-lib', () => mockLoadLibrary('pdf-lib'));
jest.mock('valibot', () => mockLoadLibrary('valibot'));

test('evaluates no report, zip or CSV library at launch or on any tab', async () => {
  await renderApp(await createTestContext());

  for (const tabName of ['Log', 'Calendar', 'Reports', 'Settings']) await press(tabName, 'tab');

  expect(mockLoadedLibraries).toEqual([]);
});
