import { minBy } from 'es-toolkit/array';
import { zBpReadingData } from '@/api/generated/zod.gen';
import type { HeartRateSample, TimeInterval } from './samples';

const MAX_DISTANCE_MS = 60_000;

/** Returns where to look for the pulse of a reading. Both platforms exclude an interval's end. */
export function getPulseInterval(measuredAt: string): TimeInterval {
  const timestamp = Date.parse(measuredAt);
  return {
    start: new Date(timestamp - MAX_DISTANCE_MS),
    end: new Date(timestamp + MAX_DISTANCE_MS + 1),
  };
}

/** Returns the valid heart rate nearest to `measuredAt`, or null when none is within 60 seconds. */
export function findPulse(measuredAt: string, samples: readonly HeartRateSample[]): number | null {
  const timestamp = Date.parse(measuredAt);
  const getDistanceMs = (sample: HeartRateSample): number =>
    Math.abs(sample.measuredAt.getTime() - timestamp);
  const candidates = samples.filter(
    (sample) =>
      getDistanceMs(sample) <= MAX_DISTANCE_MS &&
      zBpReadingData.shape.pulse.safeParse(Math.round(sample.beatsPerMinute)).success,
  );
  const nearestSample = minBy(candidates, getDistanceMs);
  return nearestSample ? Math.round(nearestSample.beatsPerMinute) : null;
}
