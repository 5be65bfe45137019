import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { zBpReadingData } from '@/api/generated/zod.gen';
import {
  createOptionalNumberSchema,
  createOptionalTextSchema,
} from '@/components/form/fieldSchemas';
import { measurementTimeSchema } from '@/components/measurements/measurementTimeSchema';
import { PRESSURE_FIELDS, type PressureField, type PressureValues } from '@/domain/bloodPressure';
import { getInitialMeasurementTime, type EntryTarget } from '@/domain/measurementTime';
import {
  findNextField,
  isPartialNumber,
  normalizeFieldText,
  parseWrittenReading,
} from '@/domain/readingInput';
import type { BpReading } from '@/domain/records';
import { i18n } from '@/i18n';
import { getLastArm, type ReadingValues } from '@/services/reading.service';

const { shape } = zBpReadingData;

/** The three fields share one error area, so the message for an empty field names it. */
function createPressureSchema(field: 'systolic' | 'diastolic'): z.ZodType<number, string> {
  return createOptionalNumberSchema({
    label: i18n.t(`bloodPressure.form.labels.${field}`),
    apiSchema: shape[field],
  }).pipe(z.number(i18n.t(`bloodPressure.form.required.${field}`)));
}

const readingFormSchema = z
  .object({
    systolic: createPressureSchema('systolic'),
    diastolic: createPressureSchema('diastolic'),
    pulse: createOptionalNumberSchema({
      label: i18n.t('bloodPressure.form.labels.pulse'),
      apiSchema: shape.pulse.unwrap(),
    }),
    time: measurementTimeSchema,
    arm: shape.arm,
    irregularPulse: z.boolean(),
    note: createOptionalTextSchema(shape.note.unwrap()),
    source: shape.source,
  })
  .refine(({ systolic, diastolic }) => systolic > diastolic, {
    path: ['systolic'],
    message: i18n.t('common.validation.systolicOrder'),
  });

type ReadingFormInput = z.input<typeof readingFormSchema>;
export type ReadingForm = UseFormReturn<ReadingFormInput, unknown, ReadingValues>;

export type NewReadingTarget = EntryTarget & { isSecondReading?: boolean };

/** The reading to edit, or the time at which to add one. */
export type ReadingFormSubject = BpReading | NewReadingTarget;

function buildInitialInput(subject: ReadingFormSubject): ReadingFormInput {
  if ('id' in subject) {
    return {
      systolic: String(subject.systolic),
      diastolic: String(subject.diastolic),
      pulse: String(subject.pulse ?? ''),
      time: pick(subject, ['measuredAt', 'utcOffsetMinutes']),
      arm: subject.arm,
      irregularPulse: subject.irregularPulse ?? false,
      note: subject.note ?? '',
      source: subject.source,
    };
  }
  return {
    systolic: '',
    diastolic: '',
    pulse: '',
    time: getInitialMeasurementTime(subject, new Date()),
    arm: getLastArm(),
    irregularPulse: false,
    note: '',
    source: 'manual',
  };
}

/** The fields trigger their own validation, so that a half-typed number shows no error. */
export function useReadingForm(subject: ReadingFormSubject): ReadingForm {
  const [defaultValues] = useState(() => buildInitialInput(subject));
  return useForm({
    resolver: zodResolver(readingFormSchema),
    defaultValues,
    reValidateMode: 'onSubmit',
  });
}

/** An empty field is reported only on Save. */
export function validateFilledNumbers(form: ReadingForm): void {
  void form.trigger(PRESSURE_FIELDS.filter((field) => form.getValues(field) !== ''));
}

/** Without a pulse in `values`, the pulse field keeps its text. */
export function fillNumbers(
  form: ReadingForm,
  values: PressureValues,
  source: BpReading['source'],
): void {
  for (const field of PRESSURE_FIELDS) {
    if (values[field] !== null) form.setValue(field, String(values[field]), { shouldDirty: true });
  }
  form.setValue('source', source);
  validateFilledNumbers(form);
}

/** Applies typed or pasted text. Returns the empty field to focus next, if the number is valid. */
export function changeNumberText(
  form: ReadingForm,
  field: PressureField,
  rawText: string,
): PressureField | null {
  const text = normalizeFieldText(rawText);
  const pastedValues = parseWrittenReading(text);
  if (pastedValues) {
    fillNumbers(form, pastedValues, 'manual');
    return form.getValues('pulse') === '' ? 'pulse' : null;
  }

  form.setValue(field, text, { shouldDirty: true });
  if (field !== 'pulse') form.setValue('source', 'manual');
  if (isPartialNumber(field, text)) form.clearErrors(field);
  else validateFilledNumbers(form);

  const nextField = findNextField(field, text);
  return nextField && form.getValues(nextField) === '' ? nextField : null;
}
