import { press } from './press';
import { expect } from './test';

/** Keeps hold of the connections and tracks that the page opens from now on. */
function observeMedia(page) {
  return page.evaluate(() => {
    const observed = { connections: [], tracks: [] };
    window.observed = observed;
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        observed.connections.push(this);
      }
    };
    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await capture(constraints);
      observed.tracks.push(...stream.getTracks());
      return stream;
    };
  });
}

/** What each working connection has decoded so far. */
export function connectionsOf(page) {
  return page.evaluate(() => {
    const connected = window.observed.connections.filter(
      ({ connectionState }) => connectionState === 'connected',
    );
    return Promise.all(
      connected.map(async (connection) => {
        const inbound = [...(await connection.getStats()).values()].filter(
          ({ type }) => type === 'inbound-rtp',
        );
        return {
          frames: inbound.find(({ kind }) => kind === 'video')?.framesDecoded ?? 0,
          soundEnergy: inbound.find(({ kind }) => kind === 'audio')?.totalAudioEnergy ?? 0,
        };
      }),
    );
  });
}

export async function expectToSeeAndHear(page, ...names) {
  for (const name of names) {
    const video = page.getByLabel(`Video of ${name}`).locator('video');
    await expect.poll(() => video.evaluate(({ videoWidth }) => videoWidth)).toBeGreaterThan(0);
  }
  const isPlaying = ({ frames, soundEnergy }) => frames > 10 && soundEnergy > 0.001;
  await expect
    .poll(async () => (await connectionsOf(page)).filter(isPlaying))
    .toHaveLength(names.length);
}

export async function expectCameraAndMicrophoneReleased(page) {
  const states = () =>
    page.evaluate(() => [...new Set(window.observed.tracks.map(({ readyState }) => readyState))]);
  await expect.poll(states).toEqual(['ended']);
}

export async function openChat(openPhone, caller, channelId) {
  const page = await openPhone(caller, { route: `/chat/${channelId}` });
  await observeMedia(page);
  return page;
}

export async function goLive(openPhone, host, groupName) {
  const page = await openPhone(host, { route: '/broadcasts/new' });
  await observeMedia(page);
  await press(page, /^Group/);
  await page.getByRole('radio', { name: groupName }).click();
  await press(page, 'Go live');
  await expect(page.getByText('0 watching')).toBeVisible();
  return page;
}

export async function watch(openPhone, viewer, channelId) {
  const page = await openChat(openPhone, viewer, channelId);
  await press(page, 'Watch');
  return page;
}
