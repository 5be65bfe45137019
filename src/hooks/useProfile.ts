import { DEFAULT_SALT_TARGET_G } from '@/domain/profile';
import type { Profile } from '@/domain/records';
import { useRecords } from '@/stores/record.store';

/** Returns null before profile setup, and while screens close after a sign-out. */
export function useProfile(): Profile | null {
  return useRecords('profile').listAll()[0] ?? null;
}

export function useSaltTarget(): number {
  return useProfile()?.saltTargetG ?? DEFAULT_SALT_TARGET_G;
}
