import { DAYLIO_HEADER, parseContent } from '@/test/support/importFixtures';

const ROWS = [
  '2022-10-30,October 30,Sunday,10:04 AM,good,chess | long walk,"Park","Won at last"',
  '2022-10-02,October 2,Sunday,9:00 PM,meh,,"",""',
];
const CSV = [DAYLIO_HEADER, ...ROWS].join('\n');

function parseRows(...rows) {
  return parseContent([DAYLIO_HEADER, ...rows].join('\n'), 'daylio.csv');
}

test('ends the note with the mood and the activities', async () => {
  expect((await parseContent(CSV)).entries).toMatchObject([
    { date: '2022-10-30', title: 'Park', note: 'Won at last\n\nMood: good\nActivities: chess, long walk' },
    { date: '2022-10-02', title: '', note: 'Mood: meh' },
  ]);
});

test('orders the rows of a date by their 12-hour or 24-hour time', async () => {
  const times = ['12:05 AM', '9:00 am', '12:30 PM', '14:03', '9:00\u202FPM'];

  const { entries } = await parseRows(...times.map((time) => `2022-10-30,,,${time},good,,,`));

  expect(entries.map(({ createdAt }) => new Date(createdAt).getHours())).toEqual([0, 9, 12, 14, 21]);
});

test('maps columns by their header', async () => {
  const { entries } = await parseContent('note,scales,mood,full_date\nSlept,Sleep: 8/10,rad,2022-10-30');

  expect(entries[0].note).toBe('Slept\n\nMood: rad\nScales: Sleep: 8/10');
});

test('converts formatting tags and keeps other angle brackets', async () => {
  const { entries } = await parseRows('2022-10-30,,,,,,,"<b>One</b><br>a<b and <sigh>\nthree"');

  expect(entries[0].note).toBe('One\na<b and <sigh>\nthree');
});

test('appends a surplus field to the note', async () => {
  expect((await parseRows('2022-10-30,,,,,,,First,Second')).entries[0].note).toBe('First\n\nSecond');
});

test('derives different ids for identical rows', async () => {
  const { entries } = await parseRows(ROWS[1], ROWS[1]);

  expect(entries[0].id).not.toBe(entries[1].id);
});

test.each([
  ['a byte order mark', `\uFEFF${CSV}`],
  ['CRLF', CSV.replace(/\n/g, '\r\n')],
  ['semicolons', CSV.replace(/,/g, ';')],
  ['tabs', CSV.replace(/,/g, '\t')],
  ['another header case', CSV.replace(DAYLIO_HEADER, DAYLIO_HEADER.toUpperCase().replace(/_/g, ' '))],
  ['empty rows', `${CSV.replace(/\n/g, '\n,,,,,,,\n\n')}\n\n`],
  ['a title row', `My moods, 2022\n\n${CSV}`],
  ['month-first dates', CSV.replace('2022-10-30', '10/30/22').replace('2022-10-02', '10/2/22')],
  ['day-first dates', CSV.replace('2022-10-30', '30.10.2022').replace('2022-10-02', '02.10.2022')],
])('reads a file with %s like the original', async (_, variant) => {
  expect(await parseContent(variant)).toEqual(await parseContent(CSV));
});

test('refuses dates that read both day first and month first', async () => {
  await expect(parseRows('01/02/2022,,,,good,,,')).rejects.toMatchObject({
    reason: 'ambiguousDate',
    value: '01/02/2022',
  });
});

test('refuses a table without the note column', async () => {
  await expect(parseContent('full_date,mood\n2022-10-30,good')).rejects.toMatchObject({
    reason: 'missingColumn',
    value: 'note',
  });
});

test.each([
  ['an impossible date', '2022-02-30,,,,good,,,'],
  ['an unclosed quote', '2022-10-01,,,,good,,,"Cut off'],
])('lists a row with %s and reads the rows after it', async (_, brokenRow) => {
  const { entries, skippedItems } = await parseRows(brokenRow, ...ROWS);

  expect(entries).toHaveLength(2);
  expect(skippedItems).toEqual([{ reason: 'brokenEntry', source: 'daylio.csv #2' }]);
});
