import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { zWeightEntryData } from '@/api/generated/zod.gen';
import { createNumberSchema } from '@/components/form/fieldSchemas';
import { measurementTimeSchema } from '@/components/measurements/measurementTimeSchema';
import { getInitialMeasurementTime, type EntryTarget } from '@/domain/measurementTime';
import type { WeightEntry } from '@/domain/records';
import { i18n } from '@/i18n';
import { formatInputNumber } from '@/i18n/formatNumber';
import type { WeightValues } from '@/services/weight.service';

const weightFormSchema = z.object({
  kg: createNumberSchema({
    label: i18n.t('weight.title'),
    apiSchema: zWeightEntryData.shape.kg,
    unit: 'kg',
  }),
  time: measurementTimeSchema,
});

type WeightFormInput = z.input<typeof weightFormSchema>;
export type WeightForm = UseFormReturn<WeightFormInput, unknown, WeightValues>;

/** The entry to edit, or the date on which to add one. */
export type WeightFormSubject = WeightEntry | EntryTarget;

function buildInitialInput(subject: WeightFormSubject): WeightFormInput {
  return 'id' in subject
    ? { kg: formatInputNumber(subject.kg), time: pick(subject, ['measuredAt', 'utcOffsetMinutes']) }
    : { kg: '', time: getInitialMeasurementTime(subject, new Date()) };
}

export function useWeightForm(subject: WeightFormSubject): WeightForm {
  const [defaultValues] = useState(() => buildInitialInput(subject));
  return useForm({ resolver: zodResolver(weightFormSchema), defaultValues });
}
