import { TextInput } from 'react-native';

// Inputs in a drawer call this, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
