import { isValidPressure, type PressureValues } from './bloodPressure';
import { extractSpokenNumbers } from './spokenNumbers';

/** Takes the first three numbers. It does not validate them: the form does, as for typed ones. */
export function parseSpokenReading(transcript: string): PressureValues | null {
  const [systolic, diastolic, pulse = null] = extractSpokenNumbers(transcript);
  if (systolic === undefined || diastolic === undefined) return null;
  return { systolic, diastolic, pulse };
}

/**
 * `transcripts` are a recognizer's alternatives, the most likely first. Returns the first valid
 * reading, or else the first invalid one, so that the form can say what is wrong with it.
 */
export function selectSpokenReading(transcripts: readonly string[]): PressureValues | null {
  const readings = transcripts.map(parseSpokenReading).filter((reading) => reading !== null);
  return readings.find(isValidPressure) ?? readings[0] ?? null;
}
