import type { ReactElement } from 'react';

export function NotificationControls(): ReactElement | null {
  return null;
}
