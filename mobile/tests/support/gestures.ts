import { act, fireEvent, screen } from '@testing-library/react-native';

const CONTROLS = /^(button|tab|radio|checkbox|switch|link)$/;

/** Waits for a control and taps it. Of several alike, it takes the last, as a drawer's lies on top. */
export async function tap(name: string | RegExp) {
  const controls = await screen.findAllByRole(CONTROLS, { name, disabled: false });
  // A handler may be waiting for the next tap, as one that asks to confirm is.
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export async function fillIn(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(fields.at(-1), text));
}
