import { expect, it } from 'vitest';
import { parseDrugProduct } from '../../src/services/catalogue/drugs/drugProduct.js';
import { buildRxTermsRecord } from '../support/rxTermsFixtures.js';

it('pairs each ingredient of a combination with its own strength', () => {
  const record = buildRxTermsRecord(
    'hydrochlorothiazide 12.5 MG / losartan potassium 100 MG Oral Tablet [Hyzaar]',
  );

  const product = parseDrugProduct(record);

  expect(product).toMatchObject({
    genericName: 'Hydrochlorothiazide / Losartan potassium',
    strength: '12.5 mg / 100 mg',
  });
});

it('keeps extended release and its duration in the form', () => {
  const record = buildRxTermsRecord(
    '24 HR metoprolol succinate 50 MG Extended Release Oral Tablet',
  );

  const product = parseDrugProduct(record);

  expect(product).toMatchObject({
    genericName: 'Metoprolol succinate',
    form: 'Extended release oral tablet, 24-hour',
  });
});

it.each([
  ['Osmotic 24 HR nifedipine 30 MG Extended Release Oral Tablet', 'Nifedipine', '30 mg'],
  ['0.25 MG, 0.5 MG Dose 3 ML semaglutide 0.68 MG/ML Pen Injector', 'Semaglutide', '0.68 mg/mL'],
  ['NDA020503 200 ACTUAT albuterol 0.09 MG/ACTUAT Inhaler', 'Albuterol', '0.09 mg/dose'],
  ['Lactobacillus acidophilus 10 MG Oral Capsule', 'Lactobacillus acidophilus', '10 mg'],
  ['polyethylene glycol 3350 17000 MG Oral Powder', 'Polyethylene glycol 3350', '17,000 mg'],
])('separates ingredient and strength in "%s"', (fullName, genericName, strength) => {
  const product = parseDrugProduct(buildRxTermsRecord(fullName));

  expect(product).toMatchObject({ genericName, strength });
});

it.each([
  ['timolol 5 MG/ML Ophthalmic Solution', '0.5%', '0.5%'],
  ['diclofenac 0.01 MG/MG Topical Gel', '1%', '1%'],
  ['albuterol 0.09 MG/ACTUAT Inhaler', '90 mcg/puff', '90 mcg/dose'],
  ['acetaminophen 32 MG/ML Oral Solution', '160 mg/5ml', '160 mg/5 mL'],
  ['insulin glargine 100 UNT/ML Injection', '100 unt/ml', '100 units/mL'],
])('gives the strength of "%s" in the unit of its label', (fullName, STRENGTH, expected) => {
  const product = parseDrugProduct(buildRxTermsRecord(fullName, { STRENGTH }));

  expect(product.strength).toBe(expected);
});

it('lists an ingredient of a pack once, with all its strengths', () => {
  const record = buildRxTermsRecord(
    '{11 (varenicline 0.5 MG Oral Tablet) / 42 (varenicline 1 MG Oral Tablet) } Pack',
  );

  const product = parseDrugProduct(record);

  expect(product).toMatchObject({ genericName: 'Varenicline', strength: '0.5 mg, 1 mg' });
});

it('shows the whole name of a product that has no parsable strength', () => {
  const product = parseDrugProduct(buildRxTermsRecord('allergen mix Injection'));

  expect(product).toMatchObject({ genericName: 'allergen mix Injection', strength: '' });
});
