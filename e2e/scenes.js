// Every screen and state of the app, for the screenshots and the accessibility checks.
import { createExportFile } from '../src/backup/exportFile';
import { createSampleEntries, SAMPLE_SETTINGS } from '../dev/sampleData';
import {
  chooseFile,
  fillField,
  openTab,
  pressButton,
  pressRadio,
  SAMPLE_RECORDS,
  TODAY,
} from './previewDriver';

const LONG_NOTE = 'Customer workshop ran long, then notes and follow-up calls from the train. '
  .repeat(3)
  .slice(0, 200);
const SAMPLE_BACKUP = createExportFile('json', { ...SAMPLE_RECORDS, today: TODAY }).text;
const CSV_HEADER = 'date,start,end,breakMin\n';

const FREE = { records: SAMPLE_RECORDS };
const PRO = { ...FREE, query: 'billing=owned' };
const NO_ENTRIES = { records: { settings: SAMPLE_SETTINGS } };
const CORRUPT = {
  records: { ...SAMPLE_RECORDS, entries: JSON.stringify(SAMPLE_RECORDS.entries).slice(0, 20_000) },
  query: 'billing=owned',
};
const EXTREME = {
  query: 'billing=owned&clock=12',
  records: {
    settings: { ...SAMPLE_SETTINGS, startingBalanceMin: -74_096 - 255 },
    entries: {
      [TODAY]: {
        id: '1',
        date: TODAY,
        startMin: 600,
        endMin: 1410,
        breakMin: 105,
        expectedMin: 450,
        note: LONG_NOTE,
        createdAt: '',
        updatedAt: '',
      },
    },
  },
};

// A step is a function of the page. These factories keep the table below short.
const pressButtonStep = name => page => pressButton(page, name);
const pressRadioStep = name => page => pressRadio(page, name);
const openTabStep = name => page => openTab(page, name);
const fillFieldStep = (label, text) => page => fillField(page, label, text);
const chooseFileStep = (name, content) => page => chooseFile(page, name, content);
const scrollToTextStep = text => page =>
  page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

const failWrites = page =>
  page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected write failure');
    };
  });

async function failEntriesRead(page) {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'entries') {
        throw new Error('Injected read failure');
      }
      return getItem.call(this, key);
    };
  });
  await page.reload();
}

const failRendering = page =>
  page.evaluate(() => {
    Object.values = new Proxy(Object.values, {
      apply(getValues, _this, [object]) {
        if ('2027-01-20' in object) {
          throw new Error('Injected render failure');
        }
        return getValues(object);
      },
    });
  });

const EDIT_DAY = [openTabStep('History'), pressButtonStep(/^Wednesday 20 January/)];
const UPGRADE = [openTabStep('Calendar'), pressButtonStep('Upgrade')];
const EXPORT = [openTabStep('Settings'), pressButtonStep(/^Export data/)];
const IMPORT = [openTabStep('Settings'), pressButtonStep(/^Import backup/)];
const PICK_BACKUP = chooseFileStep('plusminute-2027-01-21.json', SAMPLE_BACKUP);
const PICK_CSV = chooseFileStep(
  'hours.csv',
  `${CSV_HEADER}2027-01-18,8:00,18:00,30\n2026-11-03,7:00,18:00,30\n2026-12-13,9:00,12:00,0\n2026-12-12`,
);

/** name: [options for openPreview, ...steps] */
export const SCENES = {
  'today-first-run': [{}],
  'today-unlogged': [FREE],
  'today-logged': [FREE, pressButtonStep('Log default day')],
  'today-non-workday': [{ ...FREE, today: '2027-01-23' }],
  'today-day-off': [
    FREE,
    pressButtonStep('Log custom'),
    pressRadioStep('Flex day off'),
    pressButtonStep('Save'),
  ],
  'today-extreme': [EXTREME],
  'today-corrupt': [CORRUPT],
  'today-recover-dialog': [
    CORRUPT,
    pressButtonStep(/could not be read/),
    pressButtonStep('Recover'),
  ],
  'today-unreadable': [FREE, failEntriesRead, pressButtonStep(/could not be read/)],
  'today-erase-dialog': [
    FREE,
    failEntriesRead,
    pressButtonStep(/could not be read/),
    pressButtonStep('Erase unreadable data'),
  ],
  'error-boundary': [FREE, failRendering, openTabStep('History')],
  'editor-new': [FREE, pressButtonStep('Log custom'), fillFieldStep('End', '18:15')],
  'editor-existing': [FREE, ...EDIT_DAY],
  'editor-already-logged': [
    FREE,
    pressButtonStep('Log custom'),
    fillFieldStep('Date', '2027-01-20'),
  ],
  'editor-invalid-end': [FREE, ...EDIT_DAY, fillFieldStep('End', '08:00')],
  'editor-invalid-break': [FREE, ...EDIT_DAY, fillFieldStep('Break in minutes', '900')],
  'editor-day-off': [
    FREE,
    pressButtonStep('Log custom'),
    pressRadioStep('Flex day off'),
    pressButtonStep(/^Expected this day/),
    pressRadioStep('Half day'),
  ],
  'editor-extreme': [EXTREME, pressButtonStep('Edit today')],
  'editor-long-note': [
    EXTREME,
    pressButtonStep('Edit today'),
    fillFieldStep('Note', `${LONG_NOTE}.`),
    scrollToTextStep(/^Note must/),
  ],
  'editor-delete-dialog': [FREE, ...EDIT_DAY, pressButtonStep('Delete')],
  'editor-discard-dialog': [
    FREE,
    ...EDIT_DAY,
    pressRadioStep('No break'),
    pressButtonStep('Close'),
  ],
  'editor-write-failed': [FREE, ...EDIT_DAY, failWrites, pressButtonStep('Save')],
  'history-empty': [NO_ENTRIES, openTabStep('History')],
  'history-free': [FREE, openTabStep('History')],
  'history-locked-row': [FREE, openTabStep('History'), scrollToTextStep('Older entries with Pro')],
  'history-only-older': [
    { records: { settings: SAMPLE_SETTINGS, entries: createSampleEntries(9, '2026-12-18') } },
    openTabStep('History'),
  ],
  'history-deleted': [PRO, ...EDIT_DAY, pressButtonStep('Delete'), pressButtonStep('Delete')],
  'history-extreme': [EXTREME, openTabStep('History')],
  'history-corrupt': [CORRUPT, openTabStep('History')],
  'calendar-locked': [FREE, openTabStep('Calendar')],
  'calendar-month': [PRO, openTabStep('Calendar')],
  'calendar-six-weeks': [
    PRO,
    openTabStep('Calendar'),
    pressButtonStep('Previous month'),
    pressButtonStep('Previous month'),
  ],
  'calendar-empty-month': [{ ...NO_ENTRIES, query: 'billing=owned' }, openTabStep('Calendar')],
  'calendar-month-sheet': [PRO, openTabStep('Calendar'), pressButtonStep(/jump to a month/)],
  'settings-first-run': [{}, pressButtonStep('Set default hours')],
  'settings-stored': [FREE, openTabStep('Settings')],
  'settings-data': [
    FREE,
    openTabStep('Settings'),
    scrollToTextStep('Your data stays on this device'),
  ],
  'settings-invalid': [FREE, openTabStep('Settings'), fillFieldStep('End', '08:00')],
  'settings-extreme': [EXTREME, openTabStep('Settings'), scrollToTextStep('Starting balance')],
  'settings-expected-sheet': [
    { records: { settings: { ...SAMPLE_SETTINGS, expectedMinOverride: 480 } } },
    openTabStep('Settings'),
    pressButtonStep(/^Expected per day/),
  ],
  'settings-balance-sheet': [
    FREE,
    openTabStep('Settings'),
    pressButtonStep(/^Starting balance/),
    fillFieldStep('Starting balance, hours', '10000'),
  ],
  'upgrade-offer': [FREE, ...UPGRADE],
  'upgrade-loading': [{ ...FREE, query: 'billing=slow' }, ...UPGRADE, pressButtonStep('Buy')],
  'upgrade-offline': [{ ...FREE, query: 'billing=offline' }, ...UPGRADE, pressButtonStep('Buy')],
  'upgrade-pending': [{ ...FREE, query: 'billing=pending' }, ...UPGRADE, pressButtonStep('Buy')],
  'upgrade-nothing-to-restore': [FREE, ...UPGRADE, pressButtonStep('Restore')],
  'upgrade-already-pro': [PRO, openTabStep('Settings'), pressButtonStep(/^Upgrade/)],
  'export-form': [PRO, ...EXPORT],
  'export-empty': [{ ...NO_ENTRIES, query: 'billing=owned' }, ...EXPORT],
  'export-corrupt': [CORRUPT, pressButtonStep(/could not be read/), ...EXPORT],
  'import-start': [{}, ...IMPORT],
  'import-refused': [
    FREE,
    ...IMPORT,
    chooseFileStep('hours.csv', `${CSV_HEADER}2027-01-18,9:00,8:00,30`),
  ],
  'import-date-order': [
    FREE,
    ...IMPORT,
    chooseFileStep('hours.csv', `${CSV_HEADER}3/4/2025,9:00,17:00,30`),
    pressRadioStep(/Day first/),
  ],
  'import-default-hours': [{}, ...IMPORT, PICK_CSV],
  'import-preview-json': [{}, ...IMPORT, PICK_BACKUP],
  'import-preview-csv': [FREE, ...IMPORT, PICK_CSV],
  'import-settings-choice': [EXTREME, ...IMPORT, PICK_BACKUP],
  'import-needs-pro': [
    FREE,
    ...IMPORT,
    PICK_CSV,
    pressRadioStep(/^Take the file/),
    scrollToTextStep(/needs Pro/),
  ],
  'import-up-to-date': [FREE, ...IMPORT, PICK_BACKUP],
  'import-failed': [{}, ...IMPORT, PICK_BACKUP, failWrites, pressButtonStep('Import')],
  'import-result': [{}, ...IMPORT, PICK_BACKUP, pressButtonStep('Import')],
};
