import type { Drug, MedicationData } from '@/api/generated/types.gen';
import { zMedicationData } from '@/api/generated/zod.gen';
import { getMaxLength } from './limits';

const INGREDIENT_SEPARATOR = ' / ';
const OMISSION = `${INGREDIENT_SEPARATOR}…`;
const MAX_NAME_LENGTH = getMaxLength(zMedicationData.shape.name);

/** Puts each ingredient with its own strength: "Amlodipine 5 mg / Valsartan 160 mg". */
export function getDrugName({ genericName, strength }: Drug): string {
  const strengths = strength.split(INGREDIENT_SEPARATOR);
  return genericName
    .split(INGREDIENT_SEPARATOR)
    .map((ingredient, index) => `${ingredient} ${strengths[index] ?? ''}`.trim())
    .join(INGREDIENT_SEPARATOR);
}

/** Cuts after a whole ingredient where it can, so that no strength loses a digit or its unit. */
function truncateName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  const maxIndex = MAX_NAME_LENGTH - OMISSION.length;
  const separatorIndex = name.lastIndexOf(INGREDIENT_SEPARATOR, maxIndex);
  return name.slice(0, separatorIndex === -1 ? maxIndex : separatorIndex) + OMISSION;
}

/** A medication copies its names, so it outlives its entry in the catalogue. */
export function convertDrugToMedication(drug: Drug): MedicationData {
  return { name: truncateName(getDrugName(drug)), brandName: drug.brandName, drugCode: drug.code };
}

/** Returns the unit in which a dose of `drug` is counted, or null when its form does not tell. */
export function findDoseUnit({ form }: Drug): string | null {
  if (/tablet/i.test(form)) return 'tablet';
  if (/capsule/i.test(form)) return 'capsule';
  return /^oral (solution|suspension)/i.test(form) ? 'mL' : null;
}
