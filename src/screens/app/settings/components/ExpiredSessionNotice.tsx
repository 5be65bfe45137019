import type { ReactElement } from 'react';

export function ExpiredSessionNotice(): ReactElement | null {
  return null;
}
