import { Mutex } from 'async-mutex';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { addPageRule, PAGE_MARGINS, PAGE_SIZE } from '../print/pageLayout';

const PRINT_TIMEOUT_MS = 60_000;

// Concurrent calls can hang on Android.
const printMutex = new Mutex();

// iOS takes margins as an option; Android reads them from CSS and would follow the system text size.
function buildOptions(html) {
  return Platform.OS === 'ios'
    ? { ...PAGE_SIZE, html, margins: PAGE_MARGINS }
    : { ...PAGE_SIZE, html: addPageRule(html), textZoom: 100 };
}

// Neither platform settles the call when the system ends its WebView's process.
async function printWithTimeout(html) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    const error = new Error(`printToFileAsync exceeded ${PRINT_TIMEOUT_MS} ms`);
    timeoutId = setTimeout(() => reject(error), PRINT_TIMEOUT_MS);
  });
  try {
    const { uri } = await Promise.race([printToFileAsync(buildOptions(html)), timeout]);
    return uri;
  } finally {
    clearTimeout(timeoutId);
  }
}

export const printer = {
  /** Prints a document on US Letter pages and returns the URI of the PDF, which is in the cache. */
  printToFile: (html) => printMutex.runExclusive(() => printWithTimeout(html)),
};
