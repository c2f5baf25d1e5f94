import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import {
  chooseFile,
  fillField,
  getButton,
  openPreview,
  openTab,
  pressButton,
  pressRadio,
  SAMPLE_RECORDS,
  TODAY,
} from './previewDriver';

function getBalance(page) {
  return page.getByTestId('flex-balance');
}

async function exportFile(page, format) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Export data/);
  await pressRadio(page, new RegExp(`^${format}`));
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, `Export ${format}`);
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

async function resetApp(page) {
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
}

test('a logged and edited day survives a reload', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Set default hours');
  await pressButton(page, 'Save default hours');
  await pressButton(page, 'Log default day');
  await pressButton(page, 'Edit today');
  await fillField(page, 'End', '18:15');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit today')).toBeVisible();
  await page.reload();
  await expect(getBalance(page)).toHaveText('+1h 15m');
});

test('the second tap of a double tap on Log default day opens nothing', async ({ page }) => {
  await openPreview(page, { records: SAMPLE_RECORDS });
  await getButton(page, 'Log default day').dblclick({ delay: 80 });
  await expect(getButton(page, 'Edit today')).toBeVisible();
});

test('buying Pro from the locked row allows editing an old entry', async ({ page }) => {
  const oldEntry = {
    id: '1',
    date: '2026-12-29',
    startMin: 540,
    endMin: 1020,
    breakMin: 30,
    expectedMin: 450,
    note: null,
    createdAt: '',
    updatedAt: '',
  };
  await openPreview(page, {
    records: { ...SAMPLE_RECORDS, entries: { [oldEntry.date]: oldEntry } },
  });
  await openTab(page, 'History');
  await pressButton(page, /^Older entries with Pro/);
  await pressButton(page, 'Buy');
  await pressButton(page, /^Tuesday 29 December 2026/);
  await fillField(page, 'End', '18:00');
  await pressButton(page, 'Save');
  await openTab(page, 'Today');
  await expect(getBalance(page)).toHaveText('+3h 00m');
});

test('a JSON export restores the balance after a reset', async ({ page }) => {
  await openPreview(page, { records: SAMPLE_RECORDS, query: 'billing=owned' });
  const expectedBalance = await getBalance(page).textContent();
  const file = await exportFile(page, 'JSON');
  await resetApp(page);
  await pressButton(page, 'Import backup');
  await chooseFile(page, file.name, file.content);
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');
  await expect(getBalance(page)).toHaveText(expectedBalance);
});

test('a CSV export and the starting balance restore the balance after a reset', async ({
  page,
}) => {
  await openPreview(page, { records: SAMPLE_RECORDS, query: 'billing=owned' });
  const expectedBalance = await getBalance(page).textContent();
  const file = await exportFile(page, 'CSV');
  await resetApp(page);
  await pressButton(page, 'Import backup');
  await chooseFile(page, file.name, file.content);
  await pressButton(page, 'Continue');
  await pressButton(page, /^Starting balance/);
  await fillField(page, 'Starting balance, hours', '2');
  await pressButton(page, 'Save');
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');
  await expect(getBalance(page)).toHaveText(expectedBalance);
});

test('the app requests nothing from another origin', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await openPreview(page, { records: SAMPLE_RECORDS });
  await pressButton(page, 'Log default day');
  await openTab(page, 'Calendar');
  await pressButton(page, 'Upgrade');
  await pressButton(page, 'Buy');
  await exportFile(page, 'JSON');
  expect([...origins]).toEqual([baseURL]);
});

/** Opens a sheet on a paused clock. Returns how far it moves after its first 80 ms. */
async function measureSheetMovement(page, reducedMotion) {
  await page.emulateMedia({ reducedMotion });
  await openPreview(page, { records: SAMPLE_RECORDS });
  await openTab(page, 'Settings');
  await page.clock.pauseAt(new Date(`${TODAY}T18:00:00+01:00`));
  await pressButton(page, /^Starting balance/);
  const heading = page.getByRole('heading', { name: 'Starting balance' });
  await heading.waitFor();
  await page.clock.runFor(80);
  const initialBox = await heading.boundingBox();
  await page.clock.runFor(400);
  const finalBox = await heading.boundingBox();
  return initialBox.y - finalBox.y;
}

test('a sheet slides in', async ({ page }) => {
  expect(await measureSheetMovement(page, 'no-preference')).toBeGreaterThan(0);
});

test('reduced motion shows a sheet in its final position at once', async ({ page }) => {
  expect(await measureSheetMovement(page, 'reduce')).toBe(0);
});
