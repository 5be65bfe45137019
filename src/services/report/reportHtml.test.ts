import { buildReport } from '@/domain/report';
import {
  buildDoseLog,
  buildMedication,
  buildProfile,
  buildSchedule,
  buildStepDay,
} from '@test/support/builders';
import { buildMealOn, buildReadingAt, buildReportInput } from '@test/support/reportInput';
import { renderReportHtml } from './reportHtml';

const USER_TEXT = '<i>Tom</i> & "Jo"';
const ESCAPED_USER_TEXT = '&lt;i&gt;Tom&lt;/i&gt; &amp; &quot;Jo&quot;';

function renderRecords(records) {
  return renderReportHtml(buildReport(buildReportInput(records)), []);
}

/** Returns the text of the cells of every table row. */
function listRows(html) {
  return html.match(/<tr>.*?<\/tr>/gs).map((row) =>
    row.match(/<t[dh]\b.*?<\/t[dh]>/gs).map((cell) =>
      cell
        .replace(/<[^>]*>/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    ),
  );
}

it.each([
  ['name', { profile: buildProfile({ name: USER_TEXT }) }],
  ['note', { readings: [buildReadingAt('2027-05-01T07:00', 132, 84, { note: USER_TEXT })] }],
  [
    'medication name',
    {
      medications: [buildMedication({ name: USER_TEXT })],
      schedules: [buildSchedule({ effectiveDate: '2027-05-03' })],
    },
  ],
  [
    'dose unit',
    { medications: [buildMedication()], schedules: [buildSchedule({ unit: USER_TEXT })] },
  ],
])('escapes markup in a %s', (_field, records) => {
  const html = renderRecords(records);

  expect(html).toContain(ESCAPED_USER_TEXT);
  expect(html).not.toContain('<i>');
});

it('has a row with the values of each date, and a dash for each missing one', () => {
  const html = renderRecords({
    readings: [
      buildReadingAt('2027-05-01T07:00', 142, 90, { pulse: 72, irregularPulse: true }),
      buildReadingAt('2027-05-01T07:02', 134, 86, { pulse: 68 }),
      buildReadingAt('2027-05-02T00:30', 126, 78, { pulse: null }),
    ],
    meals: [buildMealOn('2027-05-01', 5.5)],
    stepDays: [buildStepDay({ date: '2027-05-01' })],
    medications: [buildMedication()],
    logs: [buildDoseLog({ date: '2027-05-01' })],
  });

  expect(listRows(html).slice(1, 3)).toEqual([
    ['Sat, May 1', '138/88 70* ×2', '–', '126/78 –', '1 of 1', '5.5 g', '–', '8,000'],
    ['Sun, May 2', '–', '–', '–', '–', '–', '–', '–'],
  ]);
});

it('repeats the table header after every 31 dates', () => {
  const html = renderRecords({ range: { start: '2027-01-01', end: '2027-03-31' } });

  const headerIndexes = listRows(html).flatMap(([firstCell], index) =>
    firstCell === 'Date' ? index : [],
  );

  expect(headerIndexes).toEqual([0, 32, 64]);
});

it('starts a new line segment after a date without a reading', () => {
  const readings = ['01', '02', '05', '06'].map((day) =>
    buildReadingAt(`2027-05-${day}T07:00`, 132, 84),
  );

  const [, linePath] = renderRecords({ readings }).match(/color: var\(--systolic\).*?\sd="(.*?)"/s);

  expect(linePath.match(/[A-Z]/g)).toEqual(['M', 'L', 'M', 'L']);
});
