import type { z } from 'zod';

/** Returns the first error message of each invalid field, as Formik's `validate` expects. */
export function findFormErrors(schema: z.ZodType, values: unknown): Record<string, string> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.toReversed().map(({ path, message }) => [path[0], message]));
}
