const SALT_TO_SODIUM_MASS_RATIO = 2.54;

export function convertSodiumToSaltG(sodiumMg: number): number {
  return (sodiumMg * SALT_TO_SODIUM_MASS_RATIO) / 1000;
}
