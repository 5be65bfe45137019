import { pick } from 'es-toolkit/object';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import type { MedicationData } from '@/api/generated/types.gen';
import { zMedicationData, zMedicationScheduleData } from '@/api/generated/zod.gen';
import {
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '@/components/form/fieldSchemas';
import { convertFractionToDecimal } from '@/domain/decimal';
import type { LocalDate } from '@/domain/localDate';
import type { ClockTime } from '@/domain/localTime';
import {
  hasScheduledDoses,
  listDoseTimes,
  SCHEDULED_TIMINGS,
  type Prescription,
  type Regimen,
  type ScheduledTiming,
} from '@/domain/schedules';
import { i18n } from '@/i18n';
import { formatInputNumber } from '@/i18n/formatNumber';
import { MAX_DOSE_FRACTION_DIGITS } from '@/i18n/formatSchedule';
import type { MedicationValues } from '@/services/medication.service';

type AllReminderTimes = Record<ScheduledTiming, ClockTime>;

const DEFAULT_REMINDER_TIMES: AllReminderTimes = {
  waking: '07:00',
  morning: '08:00',
  noon: '12:00',
  evening: '19:00',
  bedtime: '22:00',
};

const COUNTED_UNITS = ['tablet', 'capsule'];
/** A larger number of tablets or capsules is the strength, typed by mistake. */
const MAX_COUNTED_DOSE = 12;

const { shape } = zMedicationScheduleData;

/** The form remembers a time for every timing. A regimen has only the chosen ones, in order. */
function selectTimings(fields: Regimen): Pick<Regimen, 'timings' | 'reminderTimes'> {
  if (fields.frequency === 'asNeeded') return { timings: ['asNeeded'], reminderTimes: {} };
  const timings = SCHEDULED_TIMINGS.filter((timing) => fields.timings.includes(timing));
  return { timings, reminderTimes: pick(fields.reminderTimes, timings) };
}

export const medicationFormSchema = z
  .object({
    name: createTextSchema(zMedicationData.shape.name, i18n.t('medications.form.nameRequired')),
    brandName: createOptionalTextSchema(zMedicationData.shape.brandName.unwrap()),
    drugCode: zMedicationData.shape.drugCode,
    dose: z
      .string()
      .overwrite(convertFractionToDecimal)
      .pipe(createNumberSchema({ label: i18n.t('medications.form.dose'), apiSchema: shape.dose })),
    unit: createTextSchema(shape.unit, i18n.t('medications.form.unitRequired')),
    frequency: shape.frequency,
    timings: z.array(z.enum(SCHEDULED_TIMINGS)),
    reminderTimes: shape.reminderTimes.required(),
    startDate: shape.startDate,
  })
  .refine(({ frequency, timings }) => frequency === 'asNeeded' || timings.length > 0, {
    // By default, zod skips a refinement while another field is invalid.
    when: () => true,
    path: ['timings'],
    error: i18n.t('medications.form.timingRequired'),
  })
  .refine(({ dose, unit }) => !COUNTED_UNITS.includes(unit) || dose <= MAX_COUNTED_DOSE, {
    path: ['dose'],
    error: i18n.t('medications.form.doseTooHigh', { max: MAX_COUNTED_DOSE }),
  })
  .transform(({ name, brandName, drugCode, ...fields }): MedicationValues => ({
    medication: { name, brandName, drugCode },
    regimen: { ...fields, ...selectTimings(fields) },
  }));

export type MedicationFormInput = z.input<typeof medicationFormSchema>;
export type MedicationFormControl = Control<MedicationFormInput, unknown, MedicationValues>;

/** Reuses the times of the user's other medications, so that doses taken together alert together. */
function suggestReminderTimes(prescriptions: readonly Prescription[]): AllReminderTimes {
  return prescriptions
    .filter(hasScheduledDoses)
    .reduce(
      (times, { schedule }) => ({ ...times, ...schedule.reminderTimes }),
      DEFAULT_REMINDER_TIMES,
    );
}

export type MedicationDraft = {
  medication: MedicationData;
  /** Null when the user must name the unit. */
  unit: string | null;
};

/** The dose is never prefilled. */
export function createNewInput(
  { medication, unit }: MedicationDraft,
  prescriptions: readonly Prescription[],
  today: LocalDate,
): MedicationFormInput {
  return {
    ...medication,
    brandName: medication.brandName ?? '',
    dose: '',
    unit: unit ?? '',
    frequency: 'daily',
    timings: ['morning'],
    reminderTimes: suggestReminderTimes(prescriptions),
    startDate: today,
  };
}

export function createEditInput({ medication, schedule }: Prescription): MedicationFormInput {
  return {
    name: medication.name,
    brandName: medication.brandName ?? '',
    drugCode: medication.drugCode,
    dose: formatInputNumber(schedule.dose, MAX_DOSE_FRACTION_DIGITS),
    unit: schedule.unit,
    frequency: schedule.frequency,
    timings: listDoseTimes(schedule).map(({ timing }) => timing),
    reminderTimes: { ...DEFAULT_REMINDER_TIMES, ...schedule.reminderTimes },
    startDate: schedule.startDate,
  };
}

/** A restart on the day of the stop undoes it, so a weekly dose keeps its weekday. */
export function createRestartInput(
  prescription: Prescription,
  today: LocalDate,
): MedicationFormInput {
  const input = createEditInput(prescription);
  return prescription.schedule.effectiveDate < today ? { ...input, startDate: today } : input;
}
