/**
 * Options come from the environment, and in browser tests from globalThis.previewOptions:
 * - dataset: 'empty' or a key of DATASETS in sampleData/datasets.js
 * - datasetOverrides: replaces properties of that dataset
 * - now: an ISO date and time at which the clock starts
 */
export const previewOptions = {
  dataset: process.env.EXPO_PUBLIC_DATASET ?? 'empty',
  ...globalThis.previewOptions,
};
