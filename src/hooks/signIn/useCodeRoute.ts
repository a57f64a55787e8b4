import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { emailSchema } from '@domain/callables';

const codeRouteSchema = z.object({
  email: emailSchema,
  resendAt: z.coerce.number(),
  purpose: z.enum(['signIn', 'confirm', 'reset']),
});

/** The search parameters of the routes that take a code. */
export type CodeRoute = z.infer<typeof codeRouteSchema>;

/** Returns undefined if the route was opened by a link without valid parameters. */
export function useCodeRoute(): CodeRoute | undefined {
  return codeRouteSchema.safeParse(useLocalSearchParams()).data;
}
