import { pickBy } from 'es-toolkit/object/pickBy';

/** Returns the fields of `values` that differ from `initial`. */
export function pickChanges<Values extends object>(
  initial: Values,
  values: Values,
): Partial<Values> {
  return pickBy(values, (value, field) => value !== initial[field as keyof Values]);
}
