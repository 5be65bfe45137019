import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { parseSpokenReading } from './speech';

const SEED = 132_084;
const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

function spellBelowHundred(value: number) {
  if (value < 20) return `${SMALL_NUMBERS[value]}`;
  const tens = `${TENS[Math.floor(value / 10) - 2]}`;
  return value % 10 === 0 ? tens : `${tens}-${SMALL_NUMBERS[value % 10]}`;
}

/** Returns a style that uses `formatParts` for values such as 132, and words for 84 and 200. */
function createStyle(formatParts: (hundreds: number, remainder: number) => string) {
  return (value: number) => {
    const hundreds = Math.floor(value / 100);
    if (hundreds === 0) return spellBelowHundred(value);
    if (value % 100 === 0) return `${SMALL_NUMBERS[hundreds]} hundred`;
    return formatParts(hundreds, value % 100);
  };
}

const STYLES = {
  '132': (value: number) => String(value),
  '130 2': (value: number) =>
    value % 10 === 0 || value % 100 < 20 ? String(value) : `${value - (value % 10)} ${value % 10}`,
  'one three two': (value: number) =>
    [...String(value)].map((digit) => SMALL_NUMBERS[Number(digit)]).join(' '),
  '1:32': createStyle((hundreds, remainder) => `${hundreds}:${String(remainder).padStart(2, '0')}`),
  'one 32': createStyle(
    (hundreds, remainder) => `${SMALL_NUMBERS[hundreds]} ${String(remainder).padStart(2, '0')}`,
  ),
  'one thirty-two': createStyle(
    (hundreds, remainder) =>
      `${SMALL_NUMBERS[hundreds]} ${remainder < 10 ? 'oh ' : ''}${spellBelowHundred(remainder)}`,
  ),
  'one hundred thirty-two': createStyle(
    (hundreds, remainder) => `${SMALL_NUMBERS[hundreds]} hundred ${spellBelowHundred(remainder)}`,
  ),
  'a hundred and thirty-two': createStyle(
    (hundreds, remainder) =>
      `${hundreds === 1 ? 'a' : 'two'} hundred and ${spellBelowHundred(remainder)}`,
  ),
};

const VALID_PRESSURES = range(60, 261).flatMap((systolic) =>
  range(30, Math.min(systolic, 161)).map((diastolic) => ({ systolic, diastolic })),
);

const styleArbitrary = fc.constantFrom(...Object.values(STYLES));
const readingArbitrary = fc
  .record({
    systolic: fc.integer({ min: 60, max: 260 }),
    diastolic: fc.integer({ min: 30, max: 160 }),
    pulse: fc.integer({ min: 30, max: 220 }),
  })
  .filter(({ systolic, diastolic }) => systolic > diastolic);

it.each(Object.entries(STYLES))(
  'parses every valid pressure spoken as "%s"',
  (_name, speakValue) => {
    const misreadPressures = VALID_PRESSURES.filter(({ systolic, diastolic }) => {
      const reading = parseSpokenReading(`${speakValue(systolic)} over ${speakValue(diastolic)}`);
      return (
        reading?.systolic !== systolic || reading.diastolic !== diastolic || reading.pulse !== null
      );
    });

    expect(misreadPressures).toEqual([]);
  },
);

it('parses a reading whose three numbers are spoken in different styles', () => {
  const property = fc.property(
    readingArbitrary,
    fc.tuple(styleArbitrary, styleArbitrary, styleArbitrary),
    fc.constantFrom(' over ', '/', ' by ', ', '),
    fc.constantFrom(' pulse ', ', ', ' and my pulse is ', ' polls ', ' heart rate '),
    (reading, [speakSystolic, speakDiastolic, speakPulse], pressureSeparator, pulseSeparator) => {
      const transcript =
        speakSystolic(reading.systolic) +
        pressureSeparator +
        speakDiastolic(reading.diastolic) +
        pulseSeparator +
        speakPulse(reading.pulse);

      expect(parseSpokenReading(transcript)).toEqual(reading);
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

it.each(['', ' '])('parses a reading whose digits are joined by "%s"', (separator) => {
  const property = fc.property(readingArbitrary, (reading) => {
    const transcript = [reading.systolic, reading.diastolic, reading.pulse].join(separator);

    expect(parseSpokenReading(transcript)).toEqual(reading);
  });

  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
