import { z } from 'zod';

export const APP_REDIRECT_URI = 'saltline://sign-in';

const HttpUrlSchema = z.url({ protocol: /^https?$/ });
const LimitSchema = z.coerce.number().int().min(1);

const SettingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: HttpUrlSchema,
    AUTH_SECRET: z.string().min(32),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    REDIRECT_URIS: z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(z.url()))
      .default([APP_REDIRECT_URI]),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    API_REQUESTS_PER_MINUTE: LimitSchema.default(1200),
    SIGN_IN_REQUESTS_PER_HOUR: LimitSchema.default(100),
    SIGN_IN_CODES_PER_HOUR: LimitSchema.default(5),
    SIGN_IN_ATTEMPTS_PER_DAY: LimitSchema.default(30),
    ESTIMATOR_URL: HttpUrlSchema.optional(),
    ESTIMATOR_MODEL: z.string().optional(),
    ESTIMATOR_API_KEY: z.string().optional(),
    ESTIMATOR_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(60_000),
    DRUG_CATALOGUE_SOURCE: z.string().optional(),
    FOOD_CATALOGUE_SOURCE: z.string().optional(),
  })
  .refine((settings) => !settings.ESTIMATOR_URL || settings.ESTIMATOR_MODEL, {
    path: ['ESTIMATOR_MODEL'],
    message: 'Required when ESTIMATOR_URL is set',
  });

const MailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
});

export type Settings = z.infer<typeof SettingsSchema>;
export type MailSettings = z.infer<typeof MailSettingsSchema>;

/** An empty variable counts as unset. */
export function omitEmptyVariables(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(omitEmptyVariables(environment));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(SettingsSchema, environment);
}

export function parseMailSettings(environment: NodeJS.ProcessEnv): MailSettings {
  return parseEnvironment(MailSettingsSchema, environment);
}
