/**
 * Options come from the environment, and in browser tests from globalThis.previewOptions:
 * - billingMode: 'normal', 'unavailable', 'cancelled', 'slow' or 'pending'
 * - dataset: 'empty' or a key of DATASETS in sampleData/datasets.js
 * - datasetOverrides: replaces properties of that dataset
 * - now: an ISO date and time at which the clock starts
 * - securityLevel: the browser's stand-in for the phone's 'biometric', 'passcode' or 'none'
 */
export const previewOptions = {
  billingMode: process.env.EXPO_PUBLIC_BILLING_MODE ?? 'normal',
  securityLevel: process.env.EXPO_PUBLIC_SECURITY_LEVEL ?? 'biometric',
  dataset: process.env.EXPO_PUBLIC_DATASET ?? 'empty',
  ...globalThis.previewOptions,
};
