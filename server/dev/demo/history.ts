import { formatISO, startOfDay, sub, subDays } from 'date-fns';
import type { Pool } from 'pg';
import { MAX_PUSH_SIZE, type Change } from '../../src/schemas/sync.schema.js';
import { pushChanges } from '../../src/services/sync/push.service.js';
import { listDays, type DemoPeriod } from './days.js';
import { generateMeals, sumSaltG } from './meals.js';
import {
  FINAL_WEIGHT_KG,
  generateReadings,
  generateStepDay,
  generateWeightEntries,
  SALT_TARGET_G,
} from './measurements.js';
import { generateMedicationHistory, PRESCRIPTIONS } from './medications.js';

function buildProfile({ dayCount, referenceTime }: DemoPeriod): Change {
  const createdAt = startOfDay(subDays(referenceTime, dayCount - 1)).toISOString();
  const birthDate = sub(referenceTime, { years: 68, months: 4, days: 11 });
  return {
    type: 'profile',
    id: 'profile',
    updatedAt: createdAt,
    data: {
      name: 'Demo Patient',
      birthDate: formatISO(birthDate, { representation: 'date' }),
      sex: 'female',
      heightCm: 162,
      weightKg: FINAL_WEIGHT_KG,
      activityLevel: 'moderate',
      saltTargetG: SALT_TARGET_G,
      targetSystolic: null,
      targetDiastolic: null,
      disclaimerAcceptedAt: createdAt,
      healthLinked: false,
      createdAt,
    },
  };
}

/** Generates every record that the demo patient has saved by `period.now`, oldest first. */
export function generateHistory(period: DemoPeriod, prescriptions = PRESCRIPTIONS): Change[] {
  const days = listDays(period);
  const changes = [
    buildProfile(period),
    ...prescriptions.flatMap((prescription) => generateMedicationHistory(prescription, days)),
  ];

  let previousSaltG = SALT_TARGET_G;
  for (const day of days) {
    const meals = generateMeals(day);
    changes.push(
      ...meals.map(({ id, data }): Change => ({ type: 'meal', id, updatedAt: data.eatenAt, data })),
      ...generateReadings(day, previousSaltG),
      ...generateWeightEntries(day),
      generateStepDay(day, period.now),
    );
    previousSaltG = sumSaltG(meals);
  }

  const now = period.now.toISOString();
  return changes
    .filter((change) => change.updatedAt <= now)
    .sort((left, right) => left.updatedAt.localeCompare(right.updatedAt));
}

/** Stores `changes` through the sync service, so that they pass the same validation as a phone's. */
export async function storeHistory(pool: Pool, userId: string, changes: Change[]): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += MAX_PUSH_SIZE) {
    const { rejected } = await pushChanges(
      pool,
      userId,
      changes.slice(offset, offset + MAX_PUSH_SIZE),
    );
    const [rejection] = rejected;
    if (rejection)
      throw new Error(`generated record is invalid: ${rejection.field}: ${rejection.message}`);
  }
}
