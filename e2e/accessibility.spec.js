import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { SCENES } from './scenes';
import { showScene } from './showScene';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(control => control.offsetWidth < minSize || control.offsetHeight < minSize)
          .map(control => `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`),
      MIN_TARGET_SIZE,
    );
}

// The narrowest common phone.
test.use({ viewport: { width: 360, height: 780 } });

for (const name of Object.keys(SCENES)) {
  test(`${name} is accessible`, async ({ page }) => {
    await showScene(page, name);
    expect.soft(await findSeriousViolations(page)).toEqual([]);
    expect.soft(await findSmallTargets(page)).toEqual([]);
  });
}
