import fc from 'fast-check';
import { buildEntries, buildEntry, buildSettings } from '../../test/builders';
import { createExportFile } from './exportFile';
import { parseBackup } from './parseBackup';

const OPTIONS = { today: '2025-06-01', settings: buildSettings() };
const SHORT_HEADER = 'date,start,end,breakMin\n';
const FULL_HEADER = 'date,start,end,breakMin,workedMin,expectedMin,diffMin,note\n';
const ROW = '2025-03-04,09:00,17:00,30';
const ROW_VALUES = {
  date: '2025-03-04',
  startMin: 540,
  endMin: 1020,
  breakMin: 30,
  expectedMin: 450,
  note: null,
};

const parseText = (text, options) => parseBackup(text, { ...OPTIONS, ...options });
const parseValues = (text, options) => parseText(text, options).backup.days.map(day => day.values);
const createDateRows = (...dates) =>
  SHORT_HEADER + dates.map(date => `"${date}",9:00,17:00,30`).join('\n');

describe('CSV layout', () => {
  test.each([
    ['semicolons', 'date;start;end;breakMin\n2025-03-04;09:00;17:00;30'],
    ['tabs', 'date\tstart\tend\tbreakMin\n2025-03-04\t09:00\t17:00\t30'],
    ['a byte-order mark', `\uFEFF${SHORT_HEADER}${ROW}`],
    ['CR line endings', `date,start,end,breakMin\r${ROW}\r`],
    ['mixed line endings', `date,start,end,breakMin\r\n${ROW}\n\r\n`],
    [
      'reordered, padded headers in any case',
      ' END , Break Min,Date,start\n17:00, 30 ,2025-03-04,09:00',
    ],
    ['an extra column', `project,${SHORT_HEADER}Alpha,${ROW}`],
    ['a title and empty rows', `My hours, March\n,,,\n\n${SHORT_HEADER},,,\n${ROW}\n\n`],
    ['omitted trailing cells', `date,start,end,breakMin,note\n${ROW}`],
    ['an exact repeat of a row', `${SHORT_HEADER}${ROW}\n${ROW}`],
    ['wrong derived columns', `${FULL_HEADER}${ROW},1,450,#REF!,`],
  ])('a file with %s gives the clean result', (_, text) => {
    expect(parseValues(text)).toEqual([ROW_VALUES]);
  });

  test('a space after each comma is not part of a quoted note', () => {
    const text = 'date, start, end, breakMin, note\n2025-03-04, 9:00, 17:00, 30, "late, again"';
    expect(parseValues(text)).toEqual([{ ...ROW_VALUES, note: 'late, again' }]);
  });

  test('a row with only a date is skipped and counted, even in the future', () => {
    expect(parseText(`${SHORT_HEADER}${ROW}\n2025-12-24,,,`).backup.skippedRowCount).toBe(1);
  });
});

describe('CSV cells', () => {
  test.each([
    '2025/3/4',
    '4.3.2025',
    '04.03.25',
    '4 Mar 2025',
    '4-Mar-25',
    'March 4, 2025',
    'Tue 4 March 2025',
    '2025-03-04 00:00:00',
  ])('the date %s is 2025-03-04', date => {
    expect(parseValues(createDateRows(date))).toEqual([ROW_VALUES]);
  });

  test.each([
    ['9:00', '17:00', 540, 1020],
    ['09:00:00', '24:00:00', 540, 1440],
    ['9:00 AM', '5:00:00\u202FPM', 540, 1020],
    ['12:15 am', '12:15 pm', 15, 735],
    ['18:00', '12:00 AM', 1080, 1440],
  ])('%s to %s is minute %i to %i', (start, end, startMin, endMin) => {
    expect(parseValues(`${SHORT_HEADER}2025-03-04,${start},${end},0`)).toMatchObject([
      { startMin, endMin },
    ]);
  });

  test.each([
    ['30.0', 30],
    ['"30,00"', 30],
    ['', 0],
  ])('the break %j is %i', (cellText, breakMin) => {
    expect(parseValues(`${SHORT_HEADER}2025-03-04,9:00,17:00,${cellText}`)).toMatchObject([
      { breakMin },
    ]);
  });

  test('without expectedMin, a Saturday expects nothing', () => {
    expect(parseValues(createDateRows('2025-03-08'))).toMatchObject([{ expectedMin: 0 }]);
  });

  test.each([
    'a,"b"\nc',
    'Büro; früh',
    '=1+1',
    '-left early',
    "'til",
    '\rx',
    '\tx',
    ' padded ',
    '007',
    "'007",
  ])('the exported note %j comes back', note => {
    const entries = buildEntries(buildEntry('2025-03-04 off', { note }));
    expect(parseValues(createExportFile('csv', { entries }).text)).toMatchObject([{ note }]);
  });

  test('a typed apostrophe that escapes nothing stays', () => {
    expect(parseValues(`${FULL_HEADER}${ROW},,,,'til late`)).toMatchObject([{ note: "'til late" }]);
  });
});

describe('day and month order', () => {
  test.each([
    [
      ['3/4/2025', '13/4/2025'],
      ['2025-04-03', '2025-04-13'],
    ],
    [
      ['3/4/25', '3/14/25'],
      ['2025-03-04', '2025-03-14'],
    ],
    [['3/3/2025'], ['2025-03-03']],
  ])('%j is read as %j', (cells, expectedDates) => {
    expect(parseValues(createDateRows(...cells)).map(values => values.date)).toEqual(expectedDates);
  });

  test.each([
    ['3/4/2025', ['2025-04-03', '2025-03-04']],
    ['25-03-04', ['2004-03-25', '2025-03-04']],
  ])('%s is ambiguous between %j', (cellText, expectedDates) => {
    expect(parseText(createDateRows(cellText)).ambiguity.readings.map(({ date }) => date)).toEqual(
      expectedDates,
    );
  });

  test('the user’s answer decides', () => {
    expect(parseValues(createDateRows('3/4/2025'), { dateOrder: 'month-first' })).toEqual([
      ROW_VALUES,
    ]);
  });
});

describe('refusals', () => {
  const entry = buildEntry('2025-03-04 09:00-17:00/30');
  const createJson = (entries, settings = buildSettings()) => JSON.stringify({ settings, entries });

  test.each([
    ['an empty file', '\uFEFF \n', /empty/],
    ['unrelated text', 'Dear team,\nsee you soon', /not a Plusminute backup/],
    ['UTF-16 without a byte-order mark', [...SHORT_HEADER, ...ROW].join('\0'), /CSV UTF-8/],
    ['only a header', SHORT_HEADER, /no logged days/],
    [
      'a missing column',
      'date,start,end\n2025-03-04,9:00,17:00',
      /^Row 1: .* no column named breakMin/,
    ],
    ['a repeated column', `date,${SHORT_HEADER}`, /two columns named date/],
    [
      'an impossible date',
      createDateRows('2025-02-30'),
      /^Row 2, column date: “2025-02-30” is not a real date/,
    ],
    ['a serial date', createDateRows('45720'), /^Row 2, column date/],
    [
      'mixed date orders',
      createDateRows('13/3/2025', '3/14/2025'),
      /^Row 3, column date: .* another order/,
    ],
    [
      'a date after tomorrow',
      createDateRows('2025-06-02', '2025-06-03'),
      /^Row 3, column date: 3 Jun 2025 is in the future/,
    ],
    [
      'two different rows for a date',
      `${SHORT_HEADER}${ROW}\n2025-03-04,9:00,18:00,30`,
      /^Row 3, column date: .* twice/,
    ],
    ['decimal hours', `${SHORT_HEADER}2025-03-04,9.5,17:00,30`, /^Row 2, column start: “9.5”/],
    ['seconds', `${SHORT_HEADER}2025-03-04,9:00:30,17:00,30`, /^Row 2, column start/],
    ['a missing end', `${SHORT_HEADER}2025-03-04,9:00,,30`, /^Row 2, column end: It is empty/],
    ['a fractional break', `${SHORT_HEADER}2025-03-04,9:00,17:00,0.5`, /^Row 2, column breakMin/],
    ['a thousands separator', `${FULL_HEADER}${ROW},,1.000,,`, /^Row 2, column expectedMin/],
    [
      'no times and no workedMin',
      `${FULL_HEADER}2025-03-04,,,0,,450,,Holiday`,
      /^Row 2, column start: Start and end are empty/,
    ],
    [
      'a day off that expects nothing',
      `${FULL_HEADER}2025-03-04,,,0,0,0,0,`,
      /^Row 2, column expectedMin/,
    ],
    ['a long note', `${FULL_HEADER}${ROW},,,,${'a'.repeat(201)}`, /^Row 2, column note/],
    [
      'an unquoted comma in a note',
      `${FULL_HEADER}${ROW},,,,late, again`,
      /^Row 2: It has more columns/,
    ],
    ['a cut inside a number', `${FULL_HEADER}2025-03-04,09:00,17:00,3`, /^Row 2: .* cut off/],
    ['a cut inside a note', `${FULL_HEADER}${ROW},450,450,0,"Late`, /^Row 2: .* cut off/],
    ['too many rows', SHORT_HEADER + '\n'.repeat(200_000), /more than 100,000 rows/],
    ['too many days', SHORT_HEADER + `${ROW}\n`.repeat(30_001), /more than 30,000 days/],
    ['truncated JSON', createJson([entry]).slice(0, -5), /damaged or cut off/],
    ['unrelated JSON', '{"name":"x"}', /not a Plusminute backup/],
    ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), /not a Plusminute backup/],
    [
      'an invalid JSON entry',
      createJson([entry, { ...entry, endMin: 1 }]),
      /^Entry 2 \(2025-03-04\), field endMin: End must be after start/,
    ],
    ['a null JSON entry', createJson([null]), /^Entry 1, field id/],
    [
      'invalid JSON settings',
      createJson([entry], buildSettings({ workdays: [9] })),
      /^Settings: Workdays/,
    ],
  ])('%s is refused with its cause', (_, text, expectedMessage) => {
    expect(parseText(text)).toEqual({
      status: 'refused',
      message: expect.stringMatching(expectedMessage),
    });
  });

  test('no text makes the parser throw', () => {
    const validText = fc.constantFrom(
      createJson([entry]),
      `${FULL_HEADER}${ROW},450,450,0,"x"\n3/4/25,,,0,0,450,-450,`,
    );
    const insertion = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('"', ',', '\n', '\r', '{', 'null'),
    );
    const mutatedText = fc
      .tuple(validText, fc.nat(400), fc.nat(20), insertion)
      .map(
        ([text, index, deleteCount, inserted]) =>
          text.slice(0, index) + inserted + text.slice(index + deleteCount),
      );
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json(), mutatedText), text => {
        expect(() => parseText(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
