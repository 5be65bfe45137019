import { buildDrug } from '@test/support/medications';
import { convertDrugToMedication, findDoseUnit, getDrugName } from './drugs';

it('names each ingredient of a combination with its own strength', () => {
  const drug = buildDrug({ genericName: 'Amlodipine / Valsartan', strength: '5 mg / 160 mg' });

  expect(getDrugName(drug)).toBe('Amlodipine 5 mg / Valsartan 160 mg');
});

it('keeps a concentration in one piece', () => {
  const drug = buildDrug({ genericName: 'Furosemide', strength: '40 mg/5 mL' });

  expect(getDrugName(drug)).toBe('Furosemide 40 mg/5 mL');
});

it('cuts a name of more than 200 characters after a whole ingredient', () => {
  const drug = buildDrug({
    genericName: Array(20).fill('Ascorbic acid').join(' / '),
    strength: Array(20).fill('125 mg').join(' / '),
  });

  const { name } = convertDrugToMedication(drug);

  expect(name).toBe(`${'Ascorbic acid 125 mg / '.repeat(8)}…`);
});

it('cuts a single ingredient of more than 200 characters to the limit', () => {
  const drug = buildDrug({ genericName: 'a'.repeat(250) });

  expect(convertDrugToMedication(drug).name).toHaveLength(200);
});

it.each([
  ['Extended release oral tablet, 24-hour', 'tablet'],
  ['Oral capsule', 'capsule'],
  ['Oral solution', 'mL'],
  ['Ophthalmic solution', null],
])('gives the form "%s" the unit %s', (form, expectedUnit) => {
  expect(findDoseUnit(buildDrug({ form }))).toBe(expectedUnit);
});
