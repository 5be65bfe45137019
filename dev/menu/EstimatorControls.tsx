import type { ReactElement } from 'react';

export function EstimatorControls(): ReactElement | null {
  return null;
}
