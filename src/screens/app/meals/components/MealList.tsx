import type { ReactElement } from 'react';
import type { LocalDate } from '@/domain/localDate';

export function MealList(_props: { date: LocalDate }): ReactElement | null {
  return null;
}
