import { dishFormSchema, toDishFormInput } from './dishForm';

function parseFields(fields: Record<string, string>) {
  return dishFormSchema.safeParse({ ...toDishFormInput(null, 'Soup'), salt: '1', ...fields });
}

function listMessages(fields: Record<string, string>) {
  return parseFields(fields).error?.issues.map(({ message }) => message);
}

it('requires only the name and the salt', () => {
  const messages = listMessages({ name: ' ', salt: '' });

  expect(messages).toEqual(['Enter the name of the dish', 'Enter a number']);
});

it('leaves an empty nutrient missing', () => {
  expect(parseFields({ potassiumMg: '' }).data?.potassiumMg).toBeNull();
});

it.each(['1.5', '1,5', ' 1.5 ', '１．５'])('reads the salt "%s" as 1.5 g', (salt) => {
  expect(parseFields({ salt }).data?.saltG).toBe(1.5);
});

it('refuses the salt "1.2.3"', () => {
  expect(listMessages({ salt: '1.2.3' })).toEqual(['Enter a number, such as 1.5']);
});

it('reads the potassium "1,200" as 1200 mg in en-US', () => {
  expect(parseFields({ potassiumMg: '1,200' }).data?.potassiumMg).toBe(1200);
});

it('converts 800 mg of sodium to 2.032 g of salt', () => {
  expect(parseFields({ saltMeasure: 'sodium', salt: '800' }).data?.saltG).toBeCloseTo(2.032, 6);
});

it('refuses 800 g of salt with a hint about sodium', () => {
  expect(listMessages({ salt: '800' })).toEqual([expect.stringMatching(/0 and 20\sg.*sodium/)]);
});

it('refuses sodium that would exceed 20 g of salt', () => {
  const messages = listMessages({ saltMeasure: 'sodium', salt: '7875' });

  expect(messages).toEqual(['Sodium must be between 0 and 7,874\u00a0mg']);
});

it('refuses potassium above its range instead of clamping it', () => {
  const messages = listMessages({ potassiumMg: '5001' });

  expect(messages).toEqual(['Potassium must be between 0 and 5,000\u00a0mg']);
});
