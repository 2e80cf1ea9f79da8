export { matchColumns } from './columns';
export { assertFileSize } from './fileChecks';
export { parseRows } from './parseRows';
export { planImport } from './planImport';
export { readTable } from './readTable';
