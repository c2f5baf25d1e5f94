import { z } from 'zod';
import { MINUTES_PER_HOUR, splitDuration } from '../../domain/duration';
import type { WorkHours } from '../../domain/entry';
import { validateExpectedMin, validateHours, type Violation } from '../../domain/entryRules';
import { isStartingBalance } from '../../domain/settings';

/** Blank is 0. Anything but digits is NaN, which the domain rules reject. */
export function parseDigits(text: string): number {
  return /^\s*\d*\s*$/.test(text) ? Number(text) : NaN;
}

export function reportViolation(context: z.RefinementCtx, violation: Violation | null): void {
  if (violation) {
    context.addIssue({ code: 'custom', path: [violation.field], message: violation.message });
  }
}

export const hoursInputSchema = z.object({
  startMin: z.number(),
  endMin: z.number(),
  breakText: z.string(),
});

export type HoursInput = z.infer<typeof hoursInputSchema>;

export function createHoursInput({ startMin, endMin, breakMin }: WorkHours): HoursInput {
  return { startMin, endMin, breakText: String(breakMin) };
}

export function readHoursInput(
  { startMin, endMin, breakText }: HoursInput,
  context: z.RefinementCtx,
): WorkHours {
  const hours = { startMin, endMin, breakMin: parseDigits(breakText) };
  reportViolation(context, validateHours(hours));
  return hours;
}

export const hoursSchema = z
  .object({ hours: hoursInputSchema })
  .transform(({ hours }, context) => readHoursInput(hours, context));

export const durationInputSchema = z.object({ hours: z.string(), minutes: z.string() });

export type DurationInput = z.infer<typeof durationInputSchema>;

export function createDurationInput(durationMin: number): DurationInput {
  const { hours, minutes } = splitDuration(durationMin);
  return { hours: String(hours), minutes: String(minutes) };
}

export function readDurationInput(
  input: DurationInput,
  context: z.RefinementCtx,
  field: string,
): number {
  const hours = parseDigits(input.hours);
  const minutes = parseDigits(input.minutes);
  if (Number.isNaN(hours + minutes)) {
    context.addIssue({
      code: 'custom',
      path: [field],
      message: 'Hours and minutes must be whole numbers',
    });
  } else if (minutes >= MINUTES_PER_HOUR) {
    context.addIssue({ code: 'custom', path: [field], message: 'Minutes must be from 0 to 59' });
  }
  return hours * MINUTES_PER_HOUR + minutes;
}

export const expectedTimeSchema = z
  .object({ duration: durationInputSchema })
  .transform(({ duration }, context) => {
    const expectedMin = readDurationInput(duration, context, 'expectedMin');
    reportViolation(context, validateExpectedMin(expectedMin));
    return expectedMin;
  });

export const startingBalanceSchema = z
  .object({ duration: durationInputSchema, isBehind: z.boolean() })
  .transform(({ duration, isBehind }, context) => {
    const absoluteMin = readDurationInput(duration, context, 'duration');
    if (!isStartingBalance(absoluteMin)) {
      context.addIssue({ code: 'custom', path: ['duration'], message: 'The limit is 9,999h 59m' });
    }
    // Subtracting from 0 avoids negative zero.
    return isBehind ? 0 - absoluteMin : absoluteMin;
  });
