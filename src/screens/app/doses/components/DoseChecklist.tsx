import type { ReactElement } from 'react';
import type { LocalDate } from '@/domain/localDate';

export function DoseChecklist(_props: { date: LocalDate }): ReactElement | null {
  return null;
}
