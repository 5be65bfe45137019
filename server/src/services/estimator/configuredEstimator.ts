import type { Pool } from 'pg';
import type { Settings } from '../../config/settings.js';
import type { MealEstimator } from './mealEstimator.js';
import { createModelClient } from './modelClient.js';
import { createVisionEstimator } from './visionEstimator.js';

/** Returns null when ESTIMATOR_URL is unset: photos go to no host by default. */
export function createConfiguredEstimator(settings: Settings, pool: Pool): MealEstimator | null {
  const { ESTIMATOR_URL: url, ESTIMATOR_MODEL: model, ESTIMATOR_API_KEY: apiKey } = settings;
  if (!url || !model) return null;
  return createVisionEstimator(createModelClient({ url, model, apiKey }), pool);
}
