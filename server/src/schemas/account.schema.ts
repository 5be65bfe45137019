import { z } from '@hono/zod-openapi';

export const AccountSchema = z.object({ id: z.uuid(), email: z.email() }).openapi('Account');

export type Account = z.infer<typeof AccountSchema>;
