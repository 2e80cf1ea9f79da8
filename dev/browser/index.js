import { createAuthenticationFake } from '../authenticationFake';
import { adaptReactNativeWeb } from './adaptReactNativeWeb';
import { datePicker } from './datePicker';
import { createBrowserFiles } from './files';
import { createBrowserPrinter } from './printer';
import { createBrowserSharing } from './sharing';

/** Returns the members of the device that a browser lacks. */
export function createBrowserStandIns({ securityLevel }) {
  adaptReactNativeWeb();
  const files = createBrowserFiles();
  return {
    authentication: createAuthenticationFake({
      securityLevel,
      isAccepted: (promptMessage) =>
        window.confirm(`${promptMessage}\n\nOK simulates a successful scan.`),
    }),
    datePicker,
    files,
    printer: createBrowserPrinter(files),
    screenPrivacy: { enable: async () => {}, disable: async () => {} },
    sharing: createBrowserSharing(files),
  };
}
