import { waitFor } from '@testing-library/react-native';
import { cameraStore } from '@/store/camera';
import { openApp } from '../support/phone';
import { addHydrant, metresAway, pointAt } from '../support/world';

/** Moves the home map, and waits until it has come to rest. */
export async function lookAt(phone, camera) {
  await phone.device.map.moveCamera(camera);
  await waitFor(() =>
    expect(phone.services.stores.get(cameraStore).getState().camera).toMatchObject(camera),
  );
}

export async function openMap(world, caller = world.engine4, zoom = 15) {
  const phone = await openApp(world, caller);
  await lookAt(phone, { ...metresAway(0), zoom });
  return { phone, map: phone.device.map };
}

/** In rows of 15, from the town's centre. */
export function addHydrants(world, length, apartM = 60) {
  const placeOf = (number) => metresAway((number % 15) * apartM, Math.floor(number / 15) * apartM);
  return Promise.all(
    Array.from({ length }, (_, number) =>
      addHydrant(world, { title: `H-${number}`, geometry: pointAt(placeOf(number)) }),
    ),
  );
}
