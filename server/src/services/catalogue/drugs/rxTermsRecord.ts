import { z } from 'zod';

/** The columns of `RxTerms<YYYYMM>.txt` that describe a product. */
export const RxTermsRecordSchema = z.object({
  RXCUI: z.string().regex(/^\d+$/),
  FULL_NAME: z.string().min(1),
  FULL_GENERIC_NAME: z.string().min(1),
  RXN_DOSE_FORM: z.string().min(1),
  ROUTE: z.string(),
  STRENGTH: z.string(),
  DISPLAY_NAME: z.string(),
  DISPLAY_NAME_SYNONYM: z.string(),
});

export type RxTermsRecord = z.infer<typeof RxTermsRecordSchema>;
