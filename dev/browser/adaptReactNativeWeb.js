import { TextInput } from 'react-native';

// react-native-web ignores thumbColor while a switch is on, and paints the thumb teal.
const SWITCH_THUMB_RULE = "div:has(+ input[role='switch']) { background-color: white !important; }";

/** Corrects the places where react-native-web differs from a phone. */
export function adaptReactNativeWeb() {
  // A text field in a bottom sheet calls this method, which react-native-web has under its old name.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  document.head.insertAdjacentHTML('beforeend', `<style>${SWITCH_THUMB_RULE}</style>`);
}
