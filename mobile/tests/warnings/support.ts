import { MINUTE_MS } from '@muster/domain/time';
import { act } from '@testing-library/react-native';
import { defineWarningTask } from '@/modules/warnings/backgroundTask';
import { runApp } from '../support/phone';
import { metresAway } from '../support/world';

export const NEARBY = 'Hazard nearby: Gas main strike';
export const DANGER = 'Danger zone: Gas main strike';
export const ALL_CLEAR = 'All clear: Gas main strike';

const fixAt = (east) => ({ ...metresAway(east), recordedAt: new Date(Date.now()).toISOString() });

export function soundsOf(phone) {
  return phone.device.notifications.shown.map(({ title }) => title);
}

export async function walkTo(phone, east, changes = {}) {
  await act(async () => phone.device.location.moveTo({ ...fixAt(east), ...changes }));
}

/** Moves the phone's clock until the test ends. */
export function passMinutes(minutes) {
  const later = Date.now() + minutes * MINUTE_MS;
  const start = performance.now();
  jest.spyOn(Date, 'now').mockImplementation(() => later + Math.round(performance.now() - start));
}

/** Ends the app, as before the system starts it anew for the background task alone. */
export async function pocket(phone) {
  await phone.kill();
  defineWarningTask(phone.services);
  return phone;
}

export async function phoneInPocket(world, caller) {
  return pocket(await runApp(world, caller));
}

export function carryTo(phone, east) {
  return phone.device.tracking.deliver(fixAt(east));
}

export function writesOf(phone) {
  return phone.link.requests.filter((request) => !/^GET |^POST \/devices/.test(request));
}
