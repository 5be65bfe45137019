import { afterAll, expect, it } from 'vitest';
import { buildDrugRows } from '../../src/services/catalogue/drugs/drugRows.js';
import { createCatalogueServer } from '../support/catalogueServer.js';
import { buildRxTermsRecord } from '../support/rxTermsFixtures.js';

const RECORDS = [
  buildRxTermsRecord('aliskiren 150 MG / hydrochlorothiazide 25 MG / valsartan 160 MG Oral Tablet'),
  buildRxTermsRecord('amlodipine 5 MG / valsartan 160 MG Oral Tablet'),
  buildRxTermsRecord('amlodipine 1 MG/ML Oral Solution', { ROUTE: 'Oral Liquid' }),
  buildRxTermsRecord('amlodipine 5 MG Oral Tablet [Norvasc]', { RXCUI: '212549' }),
  buildRxTermsRecord('amlodipine 10 MG Oral Tablet'),
  buildRxTermsRecord('amlodipine 2.5 MG Oral Tablet'),
  buildRxTermsRecord('amlodipine 5 MG Oral Tablet'),
  buildRxTermsRecord('hydrochlorothiazide 25 MG Oral Tablet', { DISPLAY_NAME_SYNONYM: 'HCTZ' }),
  buildRxTermsRecord('aspirin 81 MG Oral Tablet', { DISPLAY_NAME_SYNONYM: 'ASA' }),
  buildRxTermsRecord('loratadine 10 MG Oral Tablet'),
  buildRxTermsRecord('losartan potassium 50 MG Oral Tablet'),
  buildRxTermsRecord('potassium chloride 10 MEQ Oral Tablet [Klor-Con]'),
  buildRxTermsRecord('metformin hydrochloride 1000 MG Oral Tablet'),
  buildRxTermsRecord('24 HR metformin hydrochloride 500 MG Extended Release Oral Tablet'),
  buildRxTermsRecord('levothyroxine sodium 0.125 MG Oral Tablet'),
  buildRxTermsRecord('carvedilol 3.125 MG Oral Tablet'),
];

const server = await createCatalogueServer();
await server.loadRows('drugs', await buildDrugRows(RECORDS, '2026-11'));
afterAll(() => server.closeServer());

async function searchLabels(query: string) {
  const drugs = await server.searchDrugs(query);
  return drugs.map((drug) => `${drug.brandName ?? drug.genericName} ${drug.strength}`);
}

it('returns a brand in patient-readable form', async () => {
  const drugs = await server.searchDrugs('norvasc');

  expect(drugs).toEqual([
    {
      code: '212549',
      brandName: 'Norvasc',
      genericName: 'Amlodipine',
      strength: '5 mg',
      form: 'Oral tablet',
      updatedAt: '2026-11-01T00:00:00.000Z',
    },
  ]);
});

it('ranks generic tablets by strength, then brands, liquids and combinations', async () => {
  const labels = await searchLabels('amlodipine');

  expect(labels).toEqual([
    'Amlodipine 2.5 mg',
    'Amlodipine 5 mg',
    'Amlodipine 10 mg',
    'Norvasc 5 mg',
    'Amlodipine 1 mg/mL',
    'Amlodipine / Valsartan 5 mg / 160 mg',
  ]);
});

it('ranks a combination of two ingredients above one of three', async () => {
  const labels = await searchLabels('valsartan');

  expect(labels[0]).toBe('Amlodipine / Valsartan 5 mg / 160 mg');
});

it('ranks a blood pressure medicine first for a prefix', async () => {
  const labels = await searchLabels('lo');

  expect(labels).toEqual(['Losartan potassium 50 mg', 'Loratadine 10 mg']);
});

it('ranks an ingredient above a salt of the same name', async () => {
  const labels = await searchLabels('potassium');

  expect(labels).toEqual(['Klor-Con 10 mEq', 'Losartan potassium 50 mg']);
});

it.each([
  ['amlodipine 5', 'Amlodipine 5 mg'],
  ['amlodipine 5mg', 'Amlodipine 5 mg'],
  ['amlodipine5.0 mg tablets', 'Amlodipine 5 mg'],
  ['amlodipine besylate 10', 'Amlodipine 10 mg'],
  ['amlodipine １０', 'Amlodipine 10 mg'],
  ['  AMLODIPÍNE, (10 MG)! ', 'Amlodipine 10 mg'],
  ['amlo\0dipine 10', 'Amlodipine 10 mg'],
  ['amlodipine 2,5', 'Amlodipine 2.5 mg'],
  ['carvedilol 3,125', 'Carvedilol 3.125 mg'],
  ['metformin 1,000', 'Metformin hydrochloride 1,000 mg'],
  ['metformin hcl er', 'Metformin hydrochloride 500 mg'],
  ['levothyroxine 125 mcg', 'Levothyroxine sodium 0.125 mg'],
  ['levothyroxine .125', 'Levothyroxine sodium 0.125 mg'],
  ['HCTZ', 'Hydrochlorothiazide 25 mg'],
  ['asa', 'Aspirin 81 mg'],
  ['klorcon', 'Klor-Con 10 mEq'],
  ['losarten', 'Losartan potassium 50 mg'],
  ['lsoartan 50', 'Losartan potassium 50 mg'],
])('answers %j with %s first', async (query, expected) => {
  const labels = await searchLabels(query);

  expect(labels[0]).toBe(expected);
});

it('does not correct an unlisted medicine to a similar listed one', async () => {
  const labels = await searchLabels('nicardipine');

  expect(labels).toEqual([]);
});

it('does not correct an unlisted strength', async () => {
  const labels = await searchLabels('metformin 1001');

  expect(labels).toEqual([]);
});
