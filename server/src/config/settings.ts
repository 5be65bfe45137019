import { z } from 'zod';

const SettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  AUTH_SECRET: z.string().min(32),
  ESTIMATOR_URL: z.url({ protocol: /^https?$/ }).optional(),
  ESTIMATOR_MODEL: z.string().optional(),
  ESTIMATOR_API_KEY: z.string().optional(),
  ESTIMATOR_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(60_000),
  DRUG_CATALOGUE_SOURCE: z.string().optional(),
  FOOD_CATALOGUE_SOURCE: z.string().optional(),
});

export type Settings = z.infer<typeof SettingsSchema>;

/** Validates environment variables. An empty variable counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = SettingsSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
