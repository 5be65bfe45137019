import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

/** Returns a UUID v4. The library's own source of randomness is `Math.random`. */
export function generateId(): string {
  return uuid.v4({ random: [...getRandomValues(new Uint8Array(16))] });
}
