import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { addPageRule } from '../../src/print/pageLayout';

const COMMAND_PATH = path.join(__dirname, 'printCommand.js');

/** The interface of src/device/printer.js. A synchronous child process completes under fake timers. */
export function createNodePrinter(files) {
  return {
    async printToFile(html) {
      const bytes = execFileSync(process.execPath, [COMMAND_PATH], {
        input: addPageRule(html),
        maxBuffer: Infinity,
      });
      const uri = files.resolveCache(`Print/${randomUUID()}.pdf`);
      await files.writeBytes(uri, bytes);
      return uri;
    },
  };
}
