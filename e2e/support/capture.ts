import { fileURLToPath } from 'node:url';

const FOLDER = fileURLToPath(new URL('../../screenshots', import.meta.url));
// A drawer does not say when it has finished sliding.
const SETTLE_MS = 900;

function mapsDrawn(page) {
  return page.waitForFunction(
    () => !document.querySelector('[data-drawing], .maplibregl-map[aria-busy=true]'),
  );
}

/** Saves the page as `screenshots/NAME-light.png` and `NAME-dark.png`. */
export async function capture(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Twice, since a new map rests for an instant between loading its images and its sources.
    await mapsDrawn(page);
    await page.waitForTimeout(SETTLE_MS);
    await mapsDrawn(page);
    await page.screenshot({ path: `${FOLDER}/${name}-${colorScheme}.png` });
  }
}
