export function startMealQueue(): () => void {
  return () => undefined;
}
