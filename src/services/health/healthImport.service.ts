export function startHealthImport(): () => void {
  return () => undefined;
}
