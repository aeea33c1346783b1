import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Lets a file's tests send the app to the background and bring it back. */
export function setUpAppState() {
  const listeners = new Set<(state) => void>();

  beforeEach(() => {
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
      if (type === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  afterEach(() => void (AppState.currentState = 'active'));

  return async function moveApp(state: 'active' | 'background') {
    AppState.currentState = state;
    await act(async () => [...listeners].forEach((listener) => listener(state)));
  };
}
