import { buildEntry } from '../../test/builders';
import { serializeCsv } from './csvWriter';

const HEADER = '\uFEFFdate,start,end,breakMin,workedMin,expectedMin,diffMin,note\r\n';

test.each([
  ['2025-03-04 09:00-17:00/30', 'Late start', '2025-03-04,09:00,17:00,30,450,450,0,"Late start"'],
  ['2025-03-07 off', null, '2025-03-07,,,0,0,450,-450,'],
  ['2025-03-12 18:00-24:00/0', null, '2025-03-12,18:00,24:00,0,360,450,-90,'],
])('%s with the note %j is written as %s', (description, note, expectedRow) => {
  expect(serializeCsv([buildEntry(description, { note })])).toBe(`${HEADER}${expectedRow}\r\n`);
});

test.each([
  ['a,"b"\nc', '"a,""b""\nc"'],
  ['Büro; früh', '"Büro; früh"'],
  ['=1+1', `"'=1+1"`],
  ['-left early', `"'-left early"`],
  ['+1', `"'+1"`],
  ['007', `"'007"`],
  ['12:30', `"'12:30"`],
  ['TRUE', `"'TRUE"`],
  ['2 meetings', '"2 meetings"'],
  ['@home', `"'@home"`],
  ['\tx', `"'\tx"`],
  ['\rx', `"'\rx"`],
  ["'til late", `"''til late"`],
  ['\uD83D', '"\uFFFD"'],
])('the note %j is written as %j', (note, expectedField) => {
  expect(serializeCsv([buildEntry('2025-03-07 off', { note })])).toBe(
    `${HEADER}2025-03-07,,,0,0,450,-450,${expectedField}\r\n`,
  );
});
