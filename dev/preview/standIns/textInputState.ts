import { TextInput } from 'react-native';

/** Adds the method that `BottomSheetTextInput` calls and react-native-web lacks. */
export function installTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
