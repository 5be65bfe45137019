import { useNavigation } from '@react-navigation/native';
import type { Change } from '@/api/generated/types.gen';

/** Returns the function that opens the record for editing, or null if the user cannot edit it. */
export function useRecordEditor({ type, id, data }: Change): (() => void) | null {
  const navigation = useNavigation();
  if (data === null || ('source' in data && data.source === 'health')) return null;
  switch (type) {
    case 'profile':
      return () => navigation.navigate('Profile');
    case 'bpReading':
      return () => navigation.navigate('Reading', { readingId: id });
    case 'weightEntry':
      return () => navigation.navigate('WeightHistory');
    case 'meal':
      return () => navigation.navigate('EditMeal', { meal: { id, ...data }, isNew: false });
    case 'medication':
      return () => navigation.navigate('MedicationDetail', { medicationId: id });
    case 'medicationSchedule':
      return () => navigation.navigate('MedicationDetail', { medicationId: data.medicationId });
    default:
      return null;
  }
}
