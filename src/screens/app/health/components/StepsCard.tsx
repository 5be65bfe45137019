import type { ReactElement } from 'react';
import type { LocalDate } from '@/domain/localDate';

export function StepsCard(_props: { date: LocalDate }): ReactElement | null {
  return null;
}
