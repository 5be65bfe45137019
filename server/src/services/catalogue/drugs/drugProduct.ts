import type { RxTermsRecord } from './rxTermsRecord.js';

export interface Ingredient {
  name: string;
  /** In RxNorm's `unit`, such as MG or MG/ML. */
  amount: number;
  unit: string;
}

export interface DrugProduct {
  record: RxTermsRecord;
  ingredients: Ingredient[];
  brandName: string | null;
  genericName: string;
  strength: string;
  form: string;
}

// An RxNorm name reads "[qualifier] [quantity] ingredient amount UNIT [/ ...] form [[Brand]]".
// A pack lists such names as "{count (name) / count (name) } Pack".
const NAME_PREFIX =
  /^(?:(?:A?NDA\d+|BX Rating) )?(?:(?<qualifier>Abuse-Deterrent|Atrial Fibrillation|Augmented|Emollient|Evening Dosing|Microencapsulated|Micronized|Modified|Once-Daily|Osmotic|Preservative-Free|Sensor|Sprinkle) )?(?:(?<amount>[\d.]+) (?<unit>[A-Z]+) )?/;
const INGREDIENT =
  /(?:^| \/ )(?<name>.+?) (?<amount>[\d.]+) (?<unit>[A-Z%][A-Z/]*)(?= \/ | [A-Z][a-z]|$)/g;
const PACK_COMPONENT = /\d+ (?:\([\d.]+ \w+\) )?\((.+?)\)(?= \/ \d+ \(| ?\})/g;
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
  const label = unit.replace(/[A-Z]+/g, (part) => UNIT_LABELS[part] ?? part.toLowerCase());
  return `${amountFormat.format(amount)}${unit === '%' ? '' : ' '}${label}`;
}

/** Uses the unit of the package label, which only the STRENGTH column (`labelStrength`) gives. */
function formatStrength({ amount, unit }: Ingredient, labelStrength: string): string {
  if (labelStrength.endsWith('%')) {
    if (unit === 'MG/ML') return formatAmount(amount / 10, '%');
    if (unit === 'MG/MG' || unit === 'ML/ML') return formatAmount(amount * 100, '%');
  }
  if (labelStrength.includes('mcg') && unit.startsWith('MG')) {
    return formatAmount(amount * 1000, unit.replace('MG', 'MCG'));
  }
  return formatAmount(amount, unit);
}

function formatQuantity(amount: number, unit: string): string {
  if (unit === 'HR') return amount > 72 ? `${amount / 24}-day` : `${amount}-hour`;
  if (unit === 'DAY') return `${amount}-day`;
  if (unit === 'ACTUAT') return `${amount}-dose`;
  return formatAmount(amount, unit);
}

function formatForm(record: RxTermsRecord): string {
  const { qualifier, amount, unit } = NAME_PREFIX.exec(record.FULL_GENERIC_NAME)?.groups ?? {};
  const parts = [capitalizeText(record.RXN_DOSE_FORM.toLowerCase())];
  if (amount && unit) parts.push(formatQuantity(Number(amount), unit));
  if (qualifier) parts.push(qualifier.toLowerCase());
  return parts.join(', ');
}

function parseIngredients(fullGenericName: string): Ingredient[] {
  const components = fullGenericName.startsWith('{')
    ? Array.from(fullGenericName.matchAll(PACK_COMPONENT), ([, component = '']) => component)
    : [fullGenericName];
  return components
    .flatMap((component) => [...component.replace(NAME_PREFIX, '').matchAll(INGREDIENT)])
    .map(([, name = '', amount, unit = '']) => ({
      name: capitalizeText(name),
      amount: Number(amount),
      unit,
    }));
}

/** Names and strengths come from one column, so that each strength stays with its ingredient. */
export function parseDrugProduct(record: RxTermsRecord): DrugProduct {
  const ingredients = parseIngredients(record.FULL_GENERIC_NAME);
  // A pack can hold one ingredient in several strengths.
  const strengthsByName = new Map<string, Set<string>>();
  for (const ingredient of ingredients) {
    const strengths = strengthsByName.get(ingredient.name) ?? new Set();
    strengthsByName.set(
      ingredient.name,
      strengths.add(formatStrength(ingredient, record.STRENGTH)),
    );
  }
  return {
    record,
    ingredients,
    brandName: BRAND_NAME.exec(record.FULL_NAME)?.[1] ?? null,
    genericName: [...strengthsByName.keys()].join(' / ') || record.FULL_GENERIC_NAME,
    strength: Array.from(strengthsByName.values(), (set) => [...set].join(', ')).join(' / '),
    form: formatForm(record),
  };
}
