import { listDates } from '../../domain/dateKey';
import {
  convertDateToKey,
  convertDateToTime,
  convertKeyToDate,
  convertTimeToDate,
} from './pickerDates';

test('every minute survives the conversion on a daylight-saving day', () => {
  jest.useFakeTimers({ now: new Date('2025-03-30T12:00:00Z') });
  const times = Array.from({ length: 1440 }, (_, timeMin) => timeMin);
  expect(times.map(convertTimeToDate).map(convertDateToTime)).toEqual(times);
});

test('24:00 opens the picker at 00:00', () => {
  expect(convertTimeToDate(1440)).toEqual(convertTimeToDate(0));
});

test('00:00 is not timestamp 0', () => {
  expect(convertTimeToDate(0).getTime()).not.toBe(0);
});

test('every date of a year survives the conversion', () => {
  const dates = listDates('2025-01-01', 365);
  expect(dates.map(convertKeyToDate).map(convertDateToKey)).toEqual(dates);
});
