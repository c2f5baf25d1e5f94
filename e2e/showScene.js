import { openPreview } from './previewDriver';
import { SCENES } from './scenes';

/** Longer than every animation of the app. */
const SETTLE_TIMEOUT_MS = 450;

export async function showScene(page, name) {
  const [options, ...steps] = SCENES[name];
  await openPreview(page, options);
  for (const step of steps) {
    await step(page);
  }
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
}
