// Writes build/screenshots/VARIANT/SCENE.png for every scene.
import { test } from '@playwright/test';
import { SCENES } from './scenes';
import { showScene } from './showScene';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  'light-390': { ...LARGE_PHONE, colorScheme: 'light' },
  'dark-390': { ...LARGE_PHONE, colorScheme: 'dark' },
  'light-320': { ...SMALL_PHONE, colorScheme: 'light' },
  'dark-320': { ...SMALL_PHONE, colorScheme: 'dark' },
  'large-text-320': { ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
};

/**
 * Runs in the page. react-native-web has no system text size, so this scales each text as a phone
 * would, up to the maxFontSizeMultiplier that it finds in the React props.
 */
function emulateFontScale(fontScale) {
  const scaledElements = new WeakSet();

  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey];
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[style*="font-size"]')) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const scale = Math.min(fontScale, getMaxScale(element));
        element.style.fontSize = `${parseFloat(element.style.fontSize) * scale}px`;
        element.style.lineHeight &&= `${parseFloat(element.style.lineHeight) * scale}px`;
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

for (const [variant, { insets, fontScale, ...contextOptions }] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use({ ...contextOptions, deviceScaleFactor: 2 });

    for (const name of Object.keys(SCENES)) {
      test(name, async ({ page, context }) => {
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        if (fontScale) {
          await page.addInitScript(emulateFontScale, fontScale);
        }
        await showScene(page, name);
        await page.evaluate(() => document.activeElement.blur());
        await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
      });
    }
  });
}
