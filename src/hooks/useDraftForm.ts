import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from './useAppContext';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useGoBack } from './useGoBack';

interface DraftFormOptions<Values> {
  /** The values without any change. */
  initialValues: Values;
  /** The values when the form opens, which may come from an earlier draft. */
  values: Values;
  validate(values: Values): FormikErrors<Values>;
  /** Called after each change, with null once nothing differs from `initialValues`. */
  storeDraft(values: Values | null): void;
  /** Stores `values`, removes the draft, and resolves to whether that succeeded. */
  save(values: Values): Promise<boolean>;
}

export interface DraftForm<Values> {
  values: Values;
  errors: FormikErrors<Values>;
  /** An error for an empty field shows only after this. */
  hasSubmitted: boolean;
  updateValues(changes: Partial<Values>): void;
  /** Saves once, however often it is called, and closes the sheet. */
  submit(): void;
  /** Asks before it discards changes, and closes the sheet. */
  cancel(): Promise<void>;
}

/** The state of an editor sheet whose changes are kept as a draft until saved or discarded. */
export function useDraftForm<Values extends FormikValues>(
  options: DraftFormOptions<Values>,
): DraftForm<Values> {
  const { haptics } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const goBack = useGoBack();
  const isClosing = useRef(false);

  const formik = useFormik({
    initialValues: options.values,
    validate: options.validate,
    validateOnMount: true,
    async onSubmit(values) {
      if (isClosing.current) {
        return;
      }
      isClosing.current = true;
      if (await options.save(values)) {
        haptics.playImpact();
        goBack();
      } else {
        isClosing.current = false;
      }
    },
  });
  const isChanged = !isEqual(formik.values, options.initialValues);
  const storedValues = useRef(options.initialValues);

  const storeDraft = useEffectEvent((values: Values) => {
    if (!isClosing.current && !isEqual(values, storedValues.current)) {
      storedValues.current = values;
      options.storeDraft(isChanged ? values : null);
    }
  });
  useEffect(() => storeDraft(formik.values), [formik.values]);

  async function cancel(): Promise<void> {
    if (isChanged) {
      if (!(await confirmDiscard())) {
        return;
      }
      isClosing.current = true;
      options.storeDraft(null);
    }
    goBack();
  }

  return {
    values: formik.values,
    errors: formik.errors,
    hasSubmitted: formik.submitCount > 0,
    updateValues: (changes) => void formik.setValues((values) => ({ ...values, ...changes })),
    submit: () => void formik.submitForm(),
    cancel,
  };
}
