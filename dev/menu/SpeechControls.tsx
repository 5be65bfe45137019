import type { ReactElement } from 'react';

export function SpeechControls(): ReactElement | null {
  return null;
}
