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
const press = name => page => pressButton(page, name);
const choose = name => page => pressRadio(page, name);
const goTo = name => page => openTab(page, name);
const fill = (label, text) => page => fillField(page, label, text);
const pick = (name, content) => page => chooseFile(page, name, content);
const reveal = text => page =>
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

const EDIT_DAY = [goTo('History'), press(/^Wednesday 20 January/)];
const UPGRADE = [goTo('Calendar'), press('Upgrade')];
const EXPORT = [goTo('Settings'), press(/^Export data/)];
const IMPORT = [goTo('Settings'), press(/^Import backup/)];
const PICK_BACKUP = pick('plusminute-2027-01-21.json', SAMPLE_BACKUP);
const PICK_CSV = pick(
  'hours.csv',
  `${CSV_HEADER}2027-01-18,8:00,18:00,30\n2026-11-03,7:00,18:00,30\n2026-12-13,9:00,12:00,0\n2026-12-12`,
);

/** name: [options for openPreview, ...steps] */
export const SCENES = {
  'today-first-run': [{}],
  'today-unlogged': [FREE],
  'today-logged': [FREE, press('Log default day')],
  'today-non-workday': [{ ...FREE, today: '2027-01-23' }],
  'today-day-off': [FREE, press('Log custom'), choose('Flex day off'), press('Save')],
  'today-extreme': [EXTREME],
  'today-corrupt': [CORRUPT],
  'today-recover-dialog': [CORRUPT, press(/could not be read/), press('Recover')],
  'today-unreadable': [FREE, failEntriesRead, press(/could not be read/)],
  'today-erase-dialog': [
    FREE,
    failEntriesRead,
    press(/could not be read/),
    press('Erase unreadable data'),
  ],
  'error-boundary': [FREE, failRendering, goTo('History')],
  'editor-new': [FREE, press('Log custom'), fill('End', '18:15')],
  'editor-existing': [FREE, ...EDIT_DAY],
  'editor-already-logged': [FREE, press('Log custom'), fill('Date', '2027-01-20')],
  'editor-invalid-end': [FREE, ...EDIT_DAY, fill('End', '08:00')],
  'editor-invalid-break': [FREE, ...EDIT_DAY, fill('Break in minutes', '900')],
  'editor-day-off': [
    FREE,
    press('Log custom'),
    choose('Flex day off'),
    press(/^Expected this day/),
    choose('Half day'),
  ],
  'editor-extreme': [EXTREME, press('Edit today')],
  'editor-long-note': [
    EXTREME,
    press('Edit today'),
    fill('Note', `${LONG_NOTE}.`),
    reveal(/^Note must/),
  ],
  'editor-delete-dialog': [FREE, ...EDIT_DAY, press('Delete')],
  'editor-discard-dialog': [FREE, ...EDIT_DAY, choose('No break'), press('Close')],
  'editor-write-failed': [FREE, ...EDIT_DAY, failWrites, press('Save')],
  'history-empty': [NO_ENTRIES, goTo('History')],
  'history-free': [FREE, goTo('History')],
  'history-locked-row': [FREE, goTo('History'), reveal('Older entries with Pro')],
  'history-only-older': [
    { records: { settings: SAMPLE_SETTINGS, entries: createSampleEntries(9, '2026-12-18') } },
    goTo('History'),
  ],
  'history-deleted': [PRO, ...EDIT_DAY, press('Delete'), press('Delete')],
  'history-extreme': [EXTREME, goTo('History')],
  'history-corrupt': [CORRUPT, goTo('History')],
  'calendar-locked': [FREE, goTo('Calendar')],
  'calendar-month': [PRO, goTo('Calendar')],
  'calendar-six-weeks': [PRO, goTo('Calendar'), press('Previous month'), press('Previous month')],
  'calendar-empty-month': [{ ...NO_ENTRIES, query: 'billing=owned' }, goTo('Calendar')],
  'calendar-month-sheet': [PRO, goTo('Calendar'), press(/jump to a month/)],
  'settings-first-run': [{}, press('Set default hours')],
  'settings-stored': [FREE, goTo('Settings')],
  'settings-data': [FREE, goTo('Settings'), reveal('Your data stays on this device')],
  'settings-invalid': [FREE, goTo('Settings'), fill('End', '08:00')],
  'settings-extreme': [EXTREME, goTo('Settings'), reveal('Starting balance')],
  'settings-expected-sheet': [
    { records: { settings: { ...SAMPLE_SETTINGS, expectedMinOverride: 480 } } },
    goTo('Settings'),
    press(/^Expected per day/),
  ],
  'settings-balance-sheet': [
    FREE,
    goTo('Settings'),
    press(/^Starting balance/),
    fill('Starting balance, hours', '10000'),
  ],
  'upgrade-offer': [FREE, ...UPGRADE],
  'upgrade-loading': [{ ...FREE, query: 'billing=slow' }, ...UPGRADE, press('Buy')],
  'upgrade-offline': [{ ...FREE, query: 'billing=offline' }, ...UPGRADE, press('Buy')],
  'upgrade-pending': [{ ...FREE, query: 'billing=pending' }, ...UPGRADE, press('Buy')],
  'upgrade-nothing-to-restore': [FREE, ...UPGRADE, press('Restore')],
  'upgrade-already-pro': [PRO, goTo('Settings'), press(/^Upgrade/)],
  'export-form': [PRO, ...EXPORT],
  'export-empty': [{ ...NO_ENTRIES, query: 'billing=owned' }, ...EXPORT],
  'export-corrupt': [CORRUPT, press(/could not be read/), ...EXPORT],
  'import-start': [{}, ...IMPORT],
  'import-refused': [FREE, ...IMPORT, pick('hours.csv', `${CSV_HEADER}2027-01-18,9:00,8:00,30`)],
  'import-date-order': [
    FREE,
    ...IMPORT,
    pick('hours.csv', `${CSV_HEADER}3/4/2025,9:00,17:00,30`),
    choose(/Day first/),
  ],
  'import-default-hours': [{}, ...IMPORT, PICK_CSV],
  'import-preview-json': [{}, ...IMPORT, PICK_BACKUP],
  'import-preview-csv': [FREE, ...IMPORT, PICK_CSV],
  'import-settings-choice': [EXTREME, ...IMPORT, PICK_BACKUP],
  'import-needs-pro': [FREE, ...IMPORT, PICK_CSV, choose(/^Take the file/), reveal(/needs Pro/)],
  'import-up-to-date': [FREE, ...IMPORT, PICK_BACKUP],
  'import-failed': [{}, ...IMPORT, PICK_BACKUP, failWrites, press('Import')],
  'import-result': [{}, ...IMPORT, PICK_BACKUP, press('Import')],
};
