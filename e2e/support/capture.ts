import { fileURLToPath } from 'node:url';

const FOLDER = fileURLToPath(new URL('../../screenshots', import.meta.url));
// A drawer does not say when it has finished sliding.
const SETTLE_MS = 900;

/** Saves the page as `screenshots/NAME-light.png` and `NAME-dark.png`. */
export async function capture(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.waitForFunction(() => !document.querySelector('[data-drawing], .maplibregl-map[aria-busy=true]'));
    await page.screenshot({ path: `${FOLDER}/${name}-${colorScheme}.png` });
  }
}
