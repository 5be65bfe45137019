import type { ReactElement } from 'react';

export function DeleteAccountRow(): ReactElement | null {
  return null;
}
