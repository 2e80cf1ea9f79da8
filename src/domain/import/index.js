export { matchColumns } from './columns';
export { parseRows } from './parseRows';
export { planImport } from './planImport';
export { assertFileSize, readTable } from './readTable';
