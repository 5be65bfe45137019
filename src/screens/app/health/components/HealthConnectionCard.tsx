import type { ReactElement } from 'react';

export function HealthConnectionCard(): ReactElement | null {
  return null;
}
