import type { ReactElement } from 'react';

export function HealthSettings(): ReactElement | null {
  return null;
}
