import { addPageRule } from '../../src/print/pageLayout';

/** Prints through the preview's own server; see node/printMiddleware.js. */
export function createBrowserPrinter(files) {
  return {
    async printToFile(html) {
      const response = await fetch('/print', { method: 'POST', body: addPageRule(html) });
      if (!response.ok)
        throw new Error(`POST /print returned ${response.status}: ${await response.text()}`);
      const uri = files.resolveCache(`Print/${crypto.randomUUID()}.pdf`);
      await files.writeBytes(uri, new Uint8Array(await response.arrayBuffer()));
      return uri;
    },
  };
}
