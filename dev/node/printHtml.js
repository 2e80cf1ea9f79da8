const { chromium } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./chromium');

/** Prints html with the local Chromium, offline and without scripts, and returns the PDF's bytes. */
async function printHtml(html) {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

module.exports = { printHtml };
