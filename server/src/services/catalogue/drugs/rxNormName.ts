export interface Quantity {
  amount: number;
  /** In RxNorm's spelling, such as MG, MG/ML or HR. */
  unit: string;
}

export interface Ingredient extends Quantity {
  name: string;
}

export interface RxNormName {
  qualifier: string | null;
  /** Duration of action, container volume or dose count. */
  quantity: Quantity | null;
  ingredients: Ingredient[];
}

// Listed, because an ingredient such as "Lactobacillus acidophilus" is capitalized as well.
// An unlisted qualifier stays in front of the first ingredient's name.
const QUALIFIER_PATTERNS = [
  String.raw`(?:[\d.]+ [A-Z]+,? )+Doses?`,
  String.raw`[\d/]+[- ](?:Bead|Month|Release)`,
  String.raw`[A-Z][a-z]+-(?:Actuated|Daily|Deterrent|Free)`,
  String.raw`Niacinamide(?= [\d.]+ ML )`,
  'Augmented|Biphasic|Emollient|Microencapsulated|Micronized|Modified|Osmotic|Sensor|Sprinkle',
  'Evening Dosing|Home Admin|Matrix Delivery|Pediatric|Shortage Import Unapproved|Soft Gelatin',
  'Atrial Fibrillation|Hyponatremia|PMDD|Pulmonary Hypertension|Smoking Cessation|Weight Management',
];
const NAME_PREFIX = new RegExp(
  String.raw`^(?:(?:A?NDA\d+|BX Rating) )?` +
    `(?:(?<qualifier>${QUALIFIER_PATTERNS.join('|')}) )?` +
    String.raw`(?:(?<amount>[\d.]+) (?<unit>[A-Z]+) )?`,
);
const INGREDIENT = /(?:^| \/ )(.+?) ([\d.]+) ([A-Z%][A-Z/-]*|Amb a 1-U)(?= \/ | [A-Z][a-z]|$)/g;
const PACK_COMPONENT = /\d+ (?:\([\d.]+ \w+\) )?\((.+?)\)(?= \/ \d+ \(| ?\})/g;

/**
 * Parses "[qualifier] [quantity] ingredient amount UNIT [/ ingredient amount UNIT] Dose Form", or
 * a pack of such names: "{count (name) / count (name) } Pack".
 */
export function parseRxNormName(fullGenericName: string): RxNormName {
  const { qualifier, amount, unit } = NAME_PREFIX.exec(fullGenericName)?.groups ?? {};
  const components = fullGenericName.startsWith('{')
    ? Array.from(fullGenericName.matchAll(PACK_COMPONENT), ([, component = '']) => component)
    : [fullGenericName];
  return {
    qualifier: qualifier ?? null,
    quantity: amount && unit ? { amount: Number(amount), unit } : null,
    ingredients: components.flatMap(parseIngredients),
  };
}

function parseIngredients(component: string): Ingredient[] {
  return Array.from(
    component.replace(NAME_PREFIX, '').matchAll(INGREDIENT),
    ([, name = '', amount, unit = '']) => ({
      // In the API, " / " separates ingredients.
      name: name.replaceAll(' / ', '/'),
      amount: Number(amount),
      unit,
    }),
  );
}
