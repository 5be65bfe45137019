import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { zProfileData } from '@/api/generated/zod.gen';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
} from '@/components/form/fieldSchemas';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { AGE_RANGE, computeAge, DEFAULT_SALT_TARGET_G } from '@/domain/profile';
import { i18n } from '@/i18n';
import { formatInputNumber } from '@/i18n/formatNumber';
import { getCurrentWeightKg, getProfile, type ProfileValues } from '@/services/profile.service';

const { shape } = zProfileData;

function hasValidAge(birthDate: LocalDate): boolean {
  const age = computeAge(birthDate, toLocalDate(new Date()));
  return age >= AGE_RANGE.min && age <= AGE_RANGE.max;
}

function validatePressureTarget(
  { targetSystolic, targetDiastolic }: ProfileValues,
  context: z.RefinementCtx,
): void {
  if (targetSystolic === null && targetDiastolic === null) return;
  if (targetSystolic === null || targetDiastolic === null) {
    const path = [targetSystolic === null ? 'targetSystolic' : 'targetDiastolic'];
    context.addIssue({ code: 'custom', path, message: i18n.t('profile.incompleteTarget') });
  } else if (targetSystolic <= targetDiastolic) {
    const message = i18n.t('common.validation.systolicOrder');
    context.addIssue({ code: 'custom', path: ['targetSystolic'], message });
  }
}

export const profileFormSchema = z
  .object({
    name: createTextSchema(shape.name, i18n.t('profile.nameRequired')),
    birthDate: z
      .string()
      .nullable()
      .pipe(
        z
          .string(i18n.t('profile.birthDateRequired'))
          .refine(hasValidAge, i18n.t('profile.ageRange', { ...AGE_RANGE })),
      ),
    sex: shape.sex.nullable().pipe(z.enum(shape.sex.options, i18n.t('profile.choiceRequired'))),
    heightCm: createNumberSchema({
      label: i18n.t('profile.height'),
      apiSchema: shape.heightCm,
      unit: 'cm',
    }),
    weightKg: createNumberSchema({
      label: i18n.t('profile.weight'),
      apiSchema: shape.weightKg,
      unit: 'kg',
    }),
    activityLevel: shape.activityLevel
      .nullable()
      .pipe(z.enum(shape.activityLevel.options, i18n.t('profile.choiceRequired'))),
    saltTargetG: createNumberSchema({
      label: i18n.t('profile.saltTarget'),
      apiSchema: shape.saltTargetG,
      unit: 'g',
    }),
    targetSystolic: createOptionalNumberSchema({
      label: i18n.t('profile.systolic'),
      apiSchema: shape.targetSystolic.unwrap(),
    }),
    targetDiastolic: createOptionalNumberSchema({
      label: i18n.t('profile.diastolic'),
      apiSchema: shape.targetDiastolic.unwrap(),
    }),
  })
  .superRefine(validatePressureTarget);

export type ProfileFormInput = z.input<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<ProfileFormInput, unknown, ProfileValues>;

function readInitialInput(): ProfileFormInput {
  const profile = getProfile();
  return {
    name: profile?.name ?? '',
    birthDate: profile?.birthDate ?? null,
    sex: profile?.sex ?? null,
    heightCm: formatInputNumber(profile?.heightCm ?? null),
    weightKg: formatInputNumber(getCurrentWeightKg()),
    activityLevel: profile?.activityLevel ?? null,
    saltTargetG: formatInputNumber(profile?.saltTargetG ?? DEFAULT_SALT_TARGET_G),
    targetSystolic: formatInputNumber(profile?.targetSystolic ?? null),
    targetDiastolic: formatInputNumber(profile?.targetDiastolic ?? null),
  };
}

/** The form of both profile setup and profile edit. */
export function useProfileForm(): ProfileForm {
  const [defaultValues] = useState(readInitialInput);
  return useForm({ resolver: zodResolver(profileFormSchema), defaultValues, mode: 'onTouched' });
}
