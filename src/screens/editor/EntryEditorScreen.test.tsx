import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  fillHours,
  getBalance,
  getControl,
  openTab,
  pressControl,
  renderApp,
  resumeApp,
} from '../../../test/appDriver';
import { buildEntries, buildSettings } from '../../../test/builders';
import { TODAY } from '../../../test/testDevice';

async function openNewEntry(options) {
  const device = await renderApp(options);
  await pressControl('Log custom');
  return device;
}

async function openTodaysEntry(options) {
  const device = await renderApp({ entries: buildEntries(`${TODAY} 09:00-17:30/30`), ...options });
  await pressControl('Edit today');
  return device;
}

describe('input', () => {
  test('the preview follows the fields', async () => {
    await openNewEntry();
    await pressControl('45 minutes', 'radio');
    expect(screen.getByLabelText('Worked, 7 hours 15 minutes')).toBeVisible();
    expect(screen.getByLabelText('Difference, 15 minutes behind')).toBeVisible();
  });

  test('an end of 00:00 is saved as 24:00', async () => {
    const device = await openNewEntry();
    await fillHours('18:00', '00:00', '0');
    await pressControl('Save');
    expect(device.readRecord('entries')[TODAY].endMin).toBe(1440);
    expect(getBalance()).toHaveTextContent('−1h 30m');
  });

  test('overnight work is rejected', async () => {
    await openNewEntry();
    await fillHours('10:30', '01:15', '0');
    expect(screen.getByText('End must be after start')).toBeVisible();
  });

  test('a blank break is 0', async () => {
    await openNewEntry();
    await fillField('Break in minutes', '');
    expect(screen.getByLabelText('Worked, 8 hours')).toBeVisible();
  });

  test.each(['-5', '1.5', '1e1', '0x10', '3 0'])(
    'a break of "%s" disables Save',
    async breakText => {
      await openNewEntry();
      await fillField('Break in minutes', breakText);
      expect(screen.getByText('Break must be a whole number of minutes')).toBeVisible();
      expect(getControl('Save')).toBeDisabled();
    },
  );

  test('a note of 201 characters is kept in the field and disables Save', async () => {
    await openNewEntry();
    await fillField('Note', 'a'.repeat(201));
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(201));
    expect(getControl('Save')).toBeDisabled();
  });

  test('an expected time above 24 hours shows its error', async () => {
    await openNewEntry();
    await pressControl(/^Expected this day/);
    await fillField('Expected, hours', '24');
    expect(screen.getByText('Expected time must be from 0 to 24 hours')).toBeVisible();
  });

  test('a flex day off is stored without times', async () => {
    const device = await openNewEntry();
    await pressControl('Flex day off', 'radio');
    await pressControl('Save');
    expect(device.readRecord('entries')[TODAY]).toMatchObject({
      startMin: null,
      endMin: null,
      breakMin: 0,
      expectedMin: 450,
    });
  });

  test('a flex day off on a non-workday shows its error', async () => {
    await openNewEntry({ today: '2025-03-15' });
    await pressControl('Flex day off', 'radio');
    expect(screen.getByText('A flex day off needs expected time above zero')).toBeVisible();
  });

  test('editing keeps the saved expected time after the settings changed', async () => {
    const entries = buildEntries('2025-03-10 09:00-17:00/30');
    await renderApp({ entries, settings: buildSettings({ expectedMinOverride: 480 }) });
    await pressControl('Log default day');
    await pressControl(/^Monday 10 March/);
    await fillField('Note', 'Edited');
    await pressControl('Save');
    expect(getBalance()).toHaveTextContent('−0h 30m');
  });
});

describe('date', () => {
  test('the expected time follows the date', async () => {
    await openNewEntry();
    await fillField('Date', '2025-03-08');
    expect(screen.getByLabelText('Difference, 7 hours 30 minutes ahead')).toBeVisible();
  });

  test('an existing entry has no date field', async () => {
    await openTodaysEntry();
    expect(screen.queryByLabelText(/^Date|^Pick another day/)).toBeNull();
  });

  test('picking a logged date opens that entry', async () => {
    await openNewEntry({ entries: buildEntries('2025-03-11 07:15-12:00/0') });
    await fillField('Date', '2025-03-11');
    expect(screen.getByText('Edit day')).toBeVisible();
    expect(screen.getByText('07:15')).toBeVisible();
  });

  test('picking a logged date asks before it discards typed input', async () => {
    await openNewEntry({ entries: buildEntries('2025-03-11 07:15-12:00/0') });
    await fillField('Note', 'Typed');
    await fillField('Date', '2025-03-11');
    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  test('a future date shows its error', async () => {
    await openNewEntry();
    await fillField('Date', '2025-03-14');
    expect(screen.getByText('You cannot log a future date')).toBeVisible();
    expect(getControl('Save')).toBeDisabled();
  });

  test('a free user can pick today − 13', async () => {
    await openNewEntry();
    await fillField('Date', '2025-02-28');
    expect(getControl('Save')).toBeEnabled();
  });

  test('a free user cannot open today − 14, even if it is logged', async () => {
    await openNewEntry({ entries: buildEntries('2025-02-27 07:15-12:00/0') });
    await fillField('Date', '2025-02-27');
    expect(screen.queryByText('07:15')).toBeNull();
    expect(getControl('Save')).toBeDisabled();
  });

  test('an editor on the oldest free day still saves after midnight', async () => {
    const device = await renderApp({ entries: buildEntries('2025-02-28 09:00-17:00/30') });
    await openTab('History');
    await pressControl(/^Friday 28 February/);
    await fillField('End', '18:00');
    device.today = '2025-03-14';
    await resumeApp(device);
    await pressControl('Save');
    expect(getBalance()).toHaveTextContent('+1h 00m');
  });
});

describe('saving and closing', () => {
  test('a double tap on Save plays one haptic pulse', async () => {
    const device = await openNewEntry();
    const saveButton = getControl('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(device.services.playSaveHaptic).toHaveBeenCalledTimes(1);
  });

  test('Save closes the editor without a prompt', async () => {
    await openNewEntry();
    await fillField('Note', 'Typed');
    await pressControl('Save');
    expect(getControl('Edit today')).toBeVisible();
  });

  test('a failed write keeps the input and the stored balance', async () => {
    const device = await openTodaysEntry();
    device.storage.failingWritePattern = /entries/;
    await fillField('End', '20:00');
    await pressControl('Save');
    expect(screen.getByText(/^Could not save/)).toBeVisible();
    expect(screen.getByText('20:00')).toBeVisible();
    expect(getBalance()).toHaveTextContent('+0h 30m');
  });

  test('an unchanged editor closes at once', async () => {
    await openTodaysEntry();
    await pressControl('Close');
    expect(getControl('Edit today')).toBeVisible();
  });

  test('Keep editing keeps the input', async () => {
    await openTodaysEntry();
    await fillField('Note', 'Typed');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed');
  });

  test('Discard closes without saving', async () => {
    await openTodaysEntry();
    await fillField('End', '20:00');
    await pressControl('Close');
    await pressControl('Discard');
    expect(screen.getByText('09:00–17:30')).toBeVisible();
  });

  test('a new entry has no Delete button', async () => {
    await openNewEntry();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('cancelling the confirmation deletes nothing', async () => {
    const device = await openTodaysEntry();
    await pressControl('Delete');
    await pressControl('Cancel');
    expect(device.readRecord('entries')).toHaveProperty([TODAY]);
  });

  test('Undo brings a deleted day back', async () => {
    await openTodaysEntry();
    await pressControl('Delete');
    await pressControl('Delete');
    await pressControl('Undo');
    expect(getBalance()).toHaveTextContent('+0h 30m');
  });
});
