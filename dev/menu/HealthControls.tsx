import type { ReactElement } from 'react';

export function HealthControls(): ReactElement | null {
  return null;
}
