import type { RxTermsRecord } from '../../src/services/catalogue/drugs/rxTermsRecord.js';

interface SampleMedicine {
  /** RxNorm's wording, with # for each of `strengthsMg`. */
  pattern: string;
  strengthsMg: number[];
  brand?: string;
  form?: string;
  synonym?: string;
}

/** Above every real RXCUI, so that a sample code never names a real product. */
const FIRST_CODE = 900_000_001;
const EXTENDED_RELEASE = 'Extended Release Oral Tablet';

// prettier-ignore
const MEDICINES: SampleMedicine[] = [
  { pattern: 'amlodipine # MG', strengthsMg: [2.5, 5, 10], brand: 'Norvasc' },
  { pattern: 'amlodipine # MG / valsartan 160 MG', strengthsMg: [5, 10], brand: 'Exforge' },
  { pattern: 'aspirin # MG', strengthsMg: [81, 325], form: 'Delayed Release Oral Tablet', synonym: 'ASA' },
  { pattern: 'atenolol # MG', strengthsMg: [25, 50, 100], brand: 'Tenormin' },
  { pattern: 'atorvastatin # MG', strengthsMg: [10, 20, 40, 80], brand: 'Lipitor' },
  { pattern: 'bisoprolol fumarate # MG', strengthsMg: [5, 10] },
  { pattern: 'candesartan cilexetil # MG', strengthsMg: [4, 8, 16, 32], brand: 'Atacand' },
  { pattern: 'carvedilol # MG', strengthsMg: [3.125, 6.25, 12.5, 25], brand: 'Coreg' },
  { pattern: 'chlorthalidone # MG', strengthsMg: [25, 50] },
  { pattern: 'furosemide # MG', strengthsMg: [20, 40, 80], brand: 'Lasix' },
  { pattern: 'hydrochlorothiazide # MG', strengthsMg: [12.5, 25, 50], synonym: 'HCTZ' },
  { pattern: 'hydrochlorothiazide 12.5 MG / lisinopril # MG', strengthsMg: [10, 20], brand: 'Zestoretic', synonym: 'HCTZ' },
  { pattern: 'hydrochlorothiazide 12.5 MG / losartan potassium # MG', strengthsMg: [50, 100], brand: 'Hyzaar', synonym: 'HCTZ' },
  { pattern: 'lisinopril # MG', strengthsMg: [2.5, 5, 10, 20, 40], brand: 'Zestril' },
  { pattern: 'losartan potassium # MG', strengthsMg: [25, 50, 100], brand: 'Cozaar' },
  { pattern: 'metformin hydrochloride # MG', strengthsMg: [500, 850, 1000] },
  { pattern: '24 HR metoprolol succinate # MG', strengthsMg: [25, 50, 100], brand: 'Toprol', form: EXTENDED_RELEASE },
  { pattern: 'metoprolol tartrate # MG', strengthsMg: [50, 100], brand: 'Lopressor' },
  { pattern: '24 HR nifedipine # MG', strengthsMg: [30, 60, 90], brand: 'Procardia', form: EXTENDED_RELEASE },
  { pattern: 'ramipril # MG', strengthsMg: [2.5, 5, 10], brand: 'Altace', form: 'Oral Capsule' },
  { pattern: 'spironolactone # MG', strengthsMg: [25, 50, 100], brand: 'Aldactone' },
  { pattern: 'telmisartan # MG', strengthsMg: [20, 40, 80], brand: 'Micardis' },
  { pattern: 'valsartan # MG', strengthsMg: [40, 80, 160, 320], brand: 'Diovan' },
];

function listProducts(medicine: SampleMedicine): Omit<RxTermsRecord, 'RXCUI'>[] {
  const { pattern, strengthsMg, brand, form = 'Oral Tablet', synonym = '' } = medicine;
  return strengthsMg.flatMap((strengthMg) => {
    const genericName = `${pattern.replace('#', String(strengthMg))} ${form}`;
    const fullNames = brand ? [genericName, `${genericName} [${brand}]`] : [genericName];
    return fullNames.map((fullName) => ({
      FULL_NAME: fullName,
      FULL_GENERIC_NAME: genericName,
      RXN_DOSE_FORM: form,
      ROUTE: 'Oral Pill',
      STRENGTH: `${strengthMg} mg`,
      DISPLAY_NAME: '',
      DISPLAY_NAME_SYNONYM: synonym,
    }));
  });
}

export const SAMPLE_DRUGS: RxTermsRecord[] = MEDICINES.flatMap(listProducts).map(
  (product, index) => ({ ...product, RXCUI: String(FIRST_CODE + index) }),
);
