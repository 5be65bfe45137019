import { parseSpokenReading, selectSpokenReading } from './speech';

type Case = [transcript: string, systolic: number, diastolic: number, pulse: number | null];

const CASES_BY_TOPIC: Record<string, Case[]> = {
  words: [
    ['one thirty-two over eighty-four, pulse seventy', 132, 84, 70],
    ['one forty over ninety pulse seventy-two', 140, 90, 72],
    ['One oh five over sixty', 105, 60, null],
    ['one ten over seventy', 110, 70, null],
    ['ninety eight over sixty two', 98, 62, null],
    ['one three two over eight four', 132, 84, null],
    ['one oh oh over six oh', 100, 60, null],
  ],
  hundreds: [
    ['a hundred and twelve over seventy', 112, 70, null],
    ['one hundred thirty two over eighty four', 132, 84, null],
    ['two hundred and five over a hundred and ten', 205, 110, null],
    ['hundred over sixty', 100, 60, null],
    ['one fifty over a hundred, seventy two', 150, 100, 72],
    ['one fifty over one hundred seventy two', 150, 100, 72],
    ['one fifty over a hundred and pulse sixty', 150, 100, 60],
  ],
  'numbers without a word between them': [
    ['one thirty two eighty four seventy', 132, 84, 70],
    ['one thirty one eighty', 131, 80, null],
    ['one sixty one ten', 160, 110, null],
    ['one sixty one hundred', 160, 100, null],
    ['one twenty eighty one oh five', 120, 80, 105],
    ['100 70 65', 100, 70, 65],
  ],
  'mixed words and digits': [
    ['one 40 over 90', 140, 90, null],
    ['130 2 over 80 4', 132, 84, null],
    ['130 two over eighty 4', 132, 84, null],
    ['100 and 12 over 70', 112, 70, null],
    ['100 32 over 84', 132, 84, null],
    ['13 2 over 84', 132, 84, null],
  ],
  'recognizer formatting': [
    ['111 over 70', 111, 70, null],
    ['132/84', 132, 84, null],
    ['132-84-70.', 132, 84, 70],
    ['1:30 over 80', 130, 80, null],
    ['1:05 over 70', 105, 70, null],
    ['2:00 over 1:10', 200, 110, null],
    ['$199 over 95', 199, 95, null],
    ['$1.45 over 90', 145, 90, null],
    ['132 over 84th', 132, 84, null],
    ['１３２ over ８４', 132, 84, null],
  ],
  'joined numbers': [
    ['13284', 132, 84, null],
    ['13,284', 132, 84, null],
    ['9862', 98, 62, null],
    ['188112104', 188, 112, 104],
    ['132 over 8470', 132, 84, 70],
  ],
  homophones: [
    ['won forty over ninety', 140, 90, null],
    ['one thirty to over eighty for', 132, 84, null],
    ['one twenty ate over eighty too polls 70', 128, 82, 70],
    ['to ten over one ten pulls ninety', 210, 110, 90],
    ['one o five over seventy tree', 105, 73, null],
  ],
  'other words': [
    ['130 to 80', 130, 80, null],
    ['oh, for today it is 140 over 80 for my left arm', 140, 80, null],
    ['systolic 132 diastolic 84 heart rate 70', 132, 84, 70],
    ['132 over 84 pulse 70 at 8 in the morning', 132, 84, 70],
  ],
  'values that the form will refuse': [
    ['eighty over ninety', 80, 90, null],
    ['1:30 over 20', 130, 20, null],
    ['three ten over one twenty', 310, 120, null],
    ['1328 over 70', 1328, 70, null],
  ],
};

describe('parseSpokenReading', () => {
  describe.each(Object.entries(CASES_BY_TOPIC))('%s', (_topic, cases) => {
    it.each(cases)('parses "%s"', (transcript, systolic, diastolic, pulse) => {
      expect(parseSpokenReading(transcript)).toEqual({ systolic, diastolic, pulse });
    });
  });

  it.each(['', 'good morning', 'one forty', 'one hundred sixty', '$199', '1:30', 'over eighty'])(
    'returns null for "%s", which has fewer than two numbers',
    (transcript) => {
      expect(parseSpokenReading(transcript)).toBeNull();
    },
  );
});

describe('selectSpokenReading', () => {
  it('returns the first alternative that is a valid reading', () => {
    const transcripts = ['wonder over', '1:30 over 18', '130 over 80', '113 over 80'];

    expect(selectSpokenReading(transcripts)).toEqual({ systolic: 130, diastolic: 80, pulse: null });
  });

  it('returns the first alternative with two numbers when none is valid', () => {
    const transcripts = ['to weighty', '280 over 130', '80 over 130'];

    expect(selectSpokenReading(transcripts)).toMatchObject({ systolic: 280, diastolic: 130 });
  });

  it('returns null when no alternative has two numbers', () => {
    expect(selectSpokenReading(['hello', '140'])).toBeNull();
  });
});
