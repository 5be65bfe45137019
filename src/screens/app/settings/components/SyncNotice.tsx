import type { ReactElement } from 'react';

export function SyncNotice(): ReactElement | null {
  return null;
}
