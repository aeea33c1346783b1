import { BackHandler, TextInput } from 'react-native';

// Inputs in a drawer call this, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A browser has no Android Back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => {} });

// A phone's multiline input grows with its text, and a browser's does so only when asked.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');
