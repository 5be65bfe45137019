import { parse } from 'papaparse';
import { formatCsv } from './csv';

it('starts with a byte order mark and separates rows with CRLF', () => {
  const text = formatCsv(
    [
      ['Name', 'Salt'],
      ['Soup', 1.5],
    ],
    'en-US',
  );

  expect(text).toBe('\ufeffName,Salt\r\nSoup,1.5');
});

it('uses semicolons and decimal commas in a decimal-comma locale', () => {
  const text = formatCsv([['Bisoprolol 2.5 mg', 0.5]], 'de-DE');

  expect(text).toBe('\ufeffBisoprolol 2.5 mg;0,5');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nsecond line'])(
  'keeps %j from running as a formula',
  (note) => {
    const text = formatCsv([[132, note]], 'en-US');

    expect(parse(text, { delimiter: ',' }).data).toEqual([['132', `'${note}`]]);
  },
);
