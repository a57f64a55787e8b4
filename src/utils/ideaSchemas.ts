import { z } from 'zod';

import { MAX_LENGTHS } from '@domain/limits';

interface CategoryMessages {
  nameRequired: string;
  nameTooLong: string;
}

interface IdeaMessages extends CategoryMessages {
  titleRequired: string;
  noteTooLong: string;
}

/** Validates the length instead of cutting the input, which would break IME composition. */
function createCategoryNameSchema({ nameTooLong }: CategoryMessages): z.ZodString {
  return z
    .string()
    .trim()
    .refine((name) => name.length <= MAX_LENGTHS.categoryName, nameTooLong);
}

export function createCategoryFormSchema(messages: CategoryMessages): z.ZodType {
  return z.object({ name: createCategoryNameSchema(messages).min(1, messages.nameRequired) });
}

/** Expects values whose title overflow has moved to the note. */
export function createIdeaFormSchema(messages: IdeaMessages): z.ZodType {
  return z.object({
    title: z.string().min(1, messages.titleRequired),
    note: z.string().refine((note) => note.length <= MAX_LENGTHS.note, messages.noteTooLong),
    newCategoryName: createCategoryNameSchema(messages),
  });
}
