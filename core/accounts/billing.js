import { z } from 'zod';

const store = z.enum(['app_store', 'google_play', 'test']);

/** A receipt is a transaction id (App Store) or a purchase token (Google Play). */
export const receiptSchema = z.object({
  store,
  receipt: z
    .string()
    .max(1000)
    .regex(/^\w[\w.-]*$/),
});

export const billingSetupSchema = z.object({
  stores: z.array(store),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
