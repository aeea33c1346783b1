import { fileURLToPath } from 'node:url';

const FOLDER = fileURLToPath(new URL('../../screenshots', import.meta.url));
// Drawers slide and map labels fade, and neither says when it has finished.
const SETTLE_MS = 900;

/** Saves the page as `screenshots/NAME-light.png` and `NAME-dark.png`. */
export async function capture(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${FOLDER}/${name}-${colorScheme}.png` });
  }
}
