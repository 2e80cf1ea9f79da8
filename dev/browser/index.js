import { TextInput } from 'react-native';

import { datePicker } from './datePicker';
import { createBrowserFiles } from './files';
import { createBrowserPrinter } from './printer';
import { createBrowserSharing } from './sharing';

/** Returns the members of the device that a browser lacks. */
export function createBrowserStandIns() {
  // A text field in a bottom sheet calls this method, which react-native-web has under its old name.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  const files = createBrowserFiles();
  return {
    datePicker,
    files,
    printer: createBrowserPrinter(files),
    sharing: createBrowserSharing(files),
  };
}
