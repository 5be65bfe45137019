import { z } from '@hono/zod-openapi';

const ClientIdSchema = z.literal('saltline');

/** The query string of every sign-in page (RFC 6749 section 4.1.1, RFC 7636 section 4.3). */
export const AuthorizationRequestSchema = z.object({
  response_type: z.literal('code'),
  client_id: ClientIdSchema,
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z.string().max(512).optional(),
});

// NFKC maps full-width letters and digits to ASCII.
export const TypedEmailSchema = z
  .string()
  .normalize('NFKC')
  .toLowerCase()
  .transform((text) => text.replace(/[\s\p{Format}]/gu, ''))
  .pipe(z.email().max(254));

export const TypedCodeSchema = z
  .string()
  .normalize('NFKC')
  .transform((text) => text.replace(/[\s\p{Format}\p{Dash}]/gu, ''))
  .pipe(z.string().regex(/^\d{6}$/));

/** The fields as typed, so that a page can show them again beside an error. */
export const SignInFormSchema = z.object({
  email: z.string().catch(''),
  code: z.string().catch(''),
});

export const TokenRequestSchema = z
  .object({
    grant_type: z.literal('authorization_code'),
    client_id: ClientIdSchema,
    redirect_uri: z.string(),
    code: z.string(),
    code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
  })
  .openapi('TokenRequest');

export const TokenResponseSchema = z
  .object({ access_token: z.string(), token_type: z.literal('Bearer') })
  .openapi('TokenResponse');

export const TokenErrorSchema = z
  .object({
    error: z.enum(['invalid_request', 'invalid_grant']),
    error_description: z.string(),
  })
  .openapi('TokenError');

export type AuthorizationRequest = z.infer<typeof AuthorizationRequestSchema>;
export type SignInForm = z.infer<typeof SignInFormSchema>;
export type TokenRequest = z.infer<typeof TokenRequestSchema>;
