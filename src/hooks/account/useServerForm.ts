import { useFormik } from 'formik';
import type { z } from 'zod';

import { useServerMutation, type ServerMutation } from './useServerMutation';

type TextValues = Record<string, string>;

interface ServerFormOptions<Values extends TextValues> {
  schema: z.ZodType<Values>;
  initialValues: NoInfer<Values>;
  /** What each field shows when `schema` refuses its value. */
  messages: Record<keyof NoInfer<Values>, string>;
  /** Receives the values as `schema` has normalised them. */
  send(values: Values): Promise<unknown>;
}

export interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

interface ServerForm<Values> {
  values: Values;
  request: ServerMutation<Values>;
  getFieldProps(name: keyof Values & string): FieldProps;
  showFieldError(name: keyof Values & string): void;
  submit(): void;
}

/** A form of text fields that is sent to the server. Errors show from the first submission on. */
export function useServerForm<Values extends TextValues>({
  schema,
  initialValues,
  messages,
  send,
}: ServerFormOptions<Values>): ServerForm<Values> {
  const request = useServerMutation(send);
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const names = schema.safeParse(values).error?.issues.map(({ path }) => String(path[0])) ?? [];
      return Object.fromEntries(names.map((name) => [name, messages[name as keyof Values]]));
    },
    onSubmit: async (values) => request.run(schema.parse(values)),
  });

  return {
    values: formik.values,
    request,
    getFieldProps(name) {
      const { value, touched, error } = formik.getFieldMeta(name);
      return {
        value,
        error: touched ? error : undefined,
        onChangeText(text) {
          request.clearError();
          void formik.setFieldValue(name, text);
        },
      };
    },
    showFieldError: (name) => void formik.setFieldTouched(name),
    submit: () => void formik.submitForm(),
  };
}
