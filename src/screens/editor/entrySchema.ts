import { z } from 'zod';
import {
  createHoursInput,
  durationInputSchema,
  hoursInputSchema,
  readDurationInput,
  readHoursInput,
  reportViolation,
} from '../../components/forms/schemas';
import type { DateKey } from '../../domain/dateKey';
import {
  DAY_OFF_TIMES,
  getWorkHours,
  normalizeNote,
  type DayEntry,
  type EntryValues,
} from '../../domain/entry';
import { validateEntryValues, validateExpectedMin, validateNote } from '../../domain/entryRules';
import { getDefaultHours, type SettingsValues } from '../../domain/settings';

const entryInputSchema = z.object({
  isDayOff: z.boolean(),
  hours: hoursInputSchema,
  /** Null until the user changes "Expected this day". */
  customExpected: durationInputSchema.nullable(),
  note: z.string(),
});

export type EntryInput = z.infer<typeof entryInputSchema>;

export function createEntryInput(
  entry: DayEntry | undefined,
  settings: SettingsValues,
): EntryInput {
  const hours = entry ? getWorkHours(entry) : getDefaultHours(settings);
  return {
    isDayOff: !hours,
    hours: createHoursInput(hours ?? getDefaultHours(settings)),
    customExpected: null,
    note: entry?.note ?? '',
  };
}

/** `baseExpectedMin` is the saved value of an existing entry, or what the settings give `date`. */
export function createEntrySchema(date: DateKey, baseExpectedMin: number) {
  return entryInputSchema.transform(
    ({ isDayOff, hours, customExpected, note }, context): EntryValues => {
      const values = {
        date,
        ...(isDayOff ? DAY_OFF_TIMES : readHoursInput(hours, context)),
        expectedMin: customExpected
          ? readDurationInput(customExpected, context, 'expectedMin')
          : baseExpectedMin,
        note: normalizeNote(note),
      };
      // validateEntryValues stops at the first violation, but each field shows its own error.
      reportViolation(context, validateEntryValues(values));
      reportViolation(context, validateExpectedMin(values.expectedMin));
      reportViolation(context, validateNote(values.note));
      return values;
    },
  );
}
