import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Auth } from './config/auth.js';
import type { Settings } from './config/settings.js';
import type { MealEstimator } from './services/estimator/mealEstimator.js';
import type { Mailer } from './services/mail.service.js';

/** What an entry point passes to `createApp`. */
export interface AppDependencies {
  settings: Settings;
  pool: Pool;
  logger: Logger;
  auth: Auth;
  mailer: Mailer;
  /** Null when no estimator is configured. */
  estimator: MealEstimator | null;
}
