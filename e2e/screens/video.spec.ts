import { capture } from '../support/capture';
import { expect, test } from '../support/test';

test.use({ demo: true });

const button = (page, name) => page.getByRole('button', { name }).first();
const decodedFrames = (page) =>
  page.locator('video').evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);

test('the video wall', async ({ world, openPhone }) => {
  await world.passTime(0);
  const page = await openPhone(world.fireDispatch, { route: '/video', position: null });
  await expect(page.getByText('Stills')).toHaveCount(3);
  await expect.poll(() => decodedFrames(page)).toBeGreaterThan(0);
  await capture(page, 'video-wall');

  await button(page, 'Watch Drone 1 full screen').click();
  // More than one loop of the demo's clip.
  await expect.poll(() => decodedFrames(page)).toBeGreaterThan(160);
  await capture(page, 'video-full-screen');

  await button(page, 'Close').click();
  await button(page, /^Show Mill Street/).click();
  await expect(page.getByText('Stills')).toHaveCount(1);
  await capture(page, 'video-sheet');
});
