import fc from 'fast-check';
import { createTestDevice, launchStore } from '../../test/testDevice';
import { getBalanceMin } from '../domain/balance';
import { addDays } from '../domain/dateKey';
import { deleteEntry, logDefaultDay, saveEntry, undoChange } from './entryActions';
import { updateSettings } from './settingsActions';

const dayOffset = fc.integer({ min: -16, max: 1 });
const times = fc.oneof(
  fc.record({
    startMin: fc.nat(800),
    endMin: fc.integer({ min: 600, max: 1440 }),
    breakMin: fc.nat(120),
  }),
  fc.constant({ startMin: null, endMin: null, breakMin: 0 }),
);

const command = fc.oneof(
  fc.record({ type: fc.constantFrom('log', 'undo', 'toggleWriteFailure', 'relaunch') }),
  fc.record({ type: fc.constant('save'), dayOffset, times, expectedMin: fc.nat(600) }),
  fc.record({ type: fc.constant('delete'), dayOffset }),
  fc.record({ type: fc.constant('changeClock'), dayOffset: fc.integer({ min: -2, max: 5 }) }),
  fc.record({
    type: fc.constant('changeSettings'),
    changes: fc.record({
      startingBalanceMin: fc.integer({ min: -5000, max: 5000 }),
      expectedMinOverride: fc.option(fc.nat(600)),
      workdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
    }),
  }),
);

/** Uses none of the app's code. */
function sumStoredBalance(device) {
  let balanceMin = device.readRecord('settings').startingBalanceMin;
  for (const entry of Object.values(device.readRecord('entries') ?? {})) {
    balanceMin += (entry.endMin ?? 0) - (entry.startMin ?? 0) - entry.breakMin - entry.expectedMin;
  }
  return balanceMin;
}

async function runCommand(session, step) {
  const { device, store } = session;
  const date = addDays(device.today, step.dayOffset ?? 0);
  const undoOffer = store.getState().toast?.undoOffer;
  const handlers = {
    log: () => logDefaultDay(store),
    save: () =>
      saveEntry(
        store,
        { date, ...step.times, expectedMin: step.expectedMin, note: null },
        device.today,
      ),
    delete: () => deleteEntry(store, date, device.today),
    undo: () => undoOffer && undoChange(store, undoOffer),
    changeSettings: () => updateSettings(store, current => ({ ...current, ...step.changes })),
    changeClock: () => (device.today = date),
    toggleWriteFailure: () =>
      (device.storage.failingWritePattern = device.storage.failingWritePattern ? null : /./),
    relaunch: async () => (session.store = await launchStore(device)),
  };
  await handlers[step.type]();
}

test('after any sequence of actions, the balance equals the sum of what is stored', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(command, { maxLength: 60, size: 'max' }),
      async (isPro, steps) => {
        const device = createTestDevice({ isPro });
        const session = { device, store: await launchStore(device) };
        for (const step of steps) {
          await runCommand(session, step);
          const { settings, entries } = session.store.getState();
          expect(getBalanceMin(settings.startingBalanceMin, entries)).toBe(
            sumStoredBalance(device),
          );
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
