import { round } from 'es-toolkit/math';
import type { ProfileData } from '@/api/generated/types.gen';
import { toLocalDate } from '@/domain/localDate';
import { PROFILE_ID } from '@/domain/profile';
import type { Profile } from '@/domain/records';
import { getRecords, saveRecords } from '@/stores/record.store';
import { useDeviceAccountStore } from '@/stores/session.store';
import { findLatestWeight, saveWeight } from './weight.service';

export type ProfileValues = Omit<
  ProfileData,
  'disclaimerAcceptedAt' | 'healthLinked' | 'createdAt'
>;

export function getProfile(): Profile | null {
  return getRecords('profile').listAll()[0] ?? null;
}

/** Returns the weight that the profile shows: the latest entry, to 0.1 kg. */
export function getCurrentWeightKg(): number | null {
  const entry = findLatestWeight(getRecords('weightEntry'), toLocalDate(new Date()));
  const kg = entry?.kg ?? getProfile()?.weightKg;
  return kg === undefined ? null : round(kg, 1);
}

/** Creates or updates the profile. A changed weight is also recorded as a weight entry. */
export function saveProfile(values: ProfileValues): void {
  const now = new Date();
  const existingFields = getProfile() ?? {
    id: PROFILE_ID,
    createdAt: now.toISOString(),
    disclaimerAcceptedAt:
      useDeviceAccountStore.getState().disclaimerAcceptedAt ?? now.toISOString(),
    healthLinked: false,
  };
  if (values.weightKg !== getCurrentWeightKg()) saveWeight({ kg: values.weightKg, time: null });
  saveRecords('profile', [{ ...existingFields, ...values }]);
}
