import { type Ingredient, parseRxNormName, type Quantity, type RxNormName } from './rxNormName.js';
import type { RxTermsRecord } from './rxTermsRecord.js';

/** A record in the wording that a patient reads. */
export interface DrugProduct {
  record: RxTermsRecord;
  ingredients: Ingredient[];
  brandName: string | null;
  genericName: string;
  strength: string;
  form: string;
}

const BRAND_NAME = /\[([^[]+)\]$/;

const UNIT_LABELS: Record<string, string> = {
  ACTUAT: 'dose',
  BAU: 'BAU',
  IR: 'IR',
  MCI: 'mCi',
  MEQ: 'mEq',
  ML: 'mL',
  SQCM: 'cm²',
  UNT: 'units',
};

const amountFormat = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 10 });

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatAmount(amount: number, unit: string): string {
  const label = unit.replace(/[A-Z]{2,}/g, (part) => UNIT_LABELS[part] ?? part.toLowerCase());
  return `${amountFormat.format(amount)}${unit === '%' ? '' : ' '}${label}`;
}

/** Uses the unit of the package label, which only the STRENGTH column (`labelStrength`) gives. */
function formatStrength({ amount, unit }: Ingredient, labelStrength: string): string {
  if (labelStrength.endsWith('%')) {
    if (unit === 'MG/ML') return formatAmount(amount / 10, '%');
    if (unit === 'MG/MG' || unit === 'ML/ML') return formatAmount(amount * 100, '%');
  }
  if (labelStrength.endsWith(' mg/5ml') && unit === 'MG/ML')
    return formatAmount(amount * 5, 'MG/5 ML');
  if (labelStrength.includes('mcg') && unit.startsWith('MG')) {
    return formatAmount(amount * 1000, unit.replace('MG', 'MCG'));
  }
  return formatAmount(amount, unit);
}

function formatQuantity({ amount, unit }: Quantity): string {
  if (unit === 'HR') return amount > 72 ? `${amount / 24}-day` : `${amount}-hour`;
  if (unit === 'DAY') return `${amount}-day`;
  if (unit === 'ACTUAT') return `${amount}-dose`;
  return formatAmount(amount, unit);
}

function formatForm(doseForm: string, { qualifier, quantity }: RxNormName): string {
  const parts = [capitalizeText(doseForm.toLowerCase())];
  if (quantity) parts.push(formatQuantity(quantity));
  if (qualifier) parts.push(qualifier.replace('UNT', 'unit').toLowerCase());
  return parts.join(', ');
}

/** Names and strengths come from one column, so that each strength stays with its ingredient. */
export function parseDrugProduct(record: RxTermsRecord): DrugProduct {
  const rxNormName = parseRxNormName(record.FULL_GENERIC_NAME);
  // A pack can hold one ingredient in several strengths.
  const strengthsByName = new Map<string, Set<string>>();
  for (const ingredient of rxNormName.ingredients) {
    const strengths = strengthsByName.get(ingredient.name) ?? new Set();
    strengths.add(formatStrength(ingredient, record.STRENGTH));
    strengthsByName.set(ingredient.name, strengths);
  }
  const names = Array.from(strengthsByName.keys(), capitalizeText);
  const strengths = Array.from(strengthsByName.values(), (values) => [...values].join(', '));
  return {
    record,
    ingredients: rxNormName.ingredients,
    brandName: BRAND_NAME.exec(record.FULL_NAME)?.[1] ?? null,
    genericName: names.join(' / ') || record.FULL_GENERIC_NAME,
    strength: strengths.join(' / '),
    form: formatForm(record.RXN_DOSE_FORM, rxNormName),
  };
}
