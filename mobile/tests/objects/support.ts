import { act, screen } from '@testing-library/react-native';
import { tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { metresAway } from '../support/world';

export const MY_PLACE = metresAway(40, 30);

/** The app on the map, at a known position. */
export async function openMap(world, caller) {
  const phone = await openApp(world, caller);
  await act(async () => phone.device.location.moveTo(MY_PLACE));
  return phone;
}

export function openDetail(world, caller, object) {
  return openApp(world, caller, `/objects/${object.id}`);
}

/** From the map to the form's details, for a point at my position. */
export async function startAdding(typeName) {
  await tap('Add object');
  await tap(typeName);
  await tap('Next');
}

export async function chooseFromMenu(item) {
  await tap('More actions');
  await tap(item);
}

export async function objectsOnServer(world) {
  return (await world.fireAdmin.get('/objects')).items;
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function sentBy(world, phone) {
  await phone.reconnect();
  return objectsOnServer(world);
}

export async function addHydrantOffline(world) {
  const phone = await openMap(world, world.engine4);
  await phone.goOffline();
  await startAdding('Hydrant');
  await tap('Add photo');
  await tap('Take a photo');
  await tap('Save');
  return phone;
}

export async function restart(phone) {
  await phone.kill();
  await phone.launch();
}
