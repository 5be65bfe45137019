import type { ReactElement } from 'react';
import type { LocalDate } from '@/domain/localDate';

export function WeightCard(_props: { date: LocalDate }): ReactElement | null {
  return null;
}
