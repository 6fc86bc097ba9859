import {z} from 'zod';

import {SUBJECT_COLOR_KEYS, SUBJECT_ICON_KEYS} from '../types/entities';
import {UserError} from './UserError';

export const MAX_SUBJECT_NAME_LENGTH = 40;
export const MAX_NOTE_TITLE_LENGTH = 60;
export const MAX_SHORT_ANSWER_LENGTH = 200;
export const MAX_OPTION_LABEL_LENGTH = 200;
const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 10;

/** Returns the length that the limits apply to: code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

function createTextSchema(fieldName: string, maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= maxLength,
      `Keep the ${fieldName} to ${maxLength} characters or fewer.`,
    );
}

export const subjectNameSchema = createTextSchema('name', MAX_SUBJECT_NAME_LENGTH).min(
  1,
  'Enter a name for the subject.',
);

export const noteTitleSchema = createTextSchema('title', MAX_NOTE_TITLE_LENGTH).min(
  1,
  'Enter a title for the note.',
);

export const shortAnswerSchema = createTextSchema('answer', MAX_SHORT_ANSWER_LENGTH).min(
  1,
  'Enter the correct answer.',
);

export const optionLabelSchema = createTextSchema('option', MAX_OPTION_LABEL_LENGTH);

export const subjectFieldsSchema = z.object({
  name: subjectNameSchema,
  colorKey: z.enum(SUBJECT_COLOR_KEYS),
  iconKey: z.enum(SUBJECT_ICON_KEYS),
});

const OUTSIDE_IMAGE_MESSAGE = 'Keep each option’s box inside the image.';
const fractionSchema = z.number().min(0, OUTSIDE_IMAGE_MESSAGE).max(1, OUTSIDE_IMAGE_MESSAGE);

const normalizedRectSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema,
  h: fractionSchema,
});

export const optionFieldsSchema = z.object({
  label: optionLabelSchema,
  rect: normalizedRectSchema,
  isCorrect: z.boolean(),
});

const optionListSchema = z
  .array(optionFieldsSchema)
  .min(MIN_OPTION_COUNT, `Mark at least ${MIN_OPTION_COUNT} options on the image.`)
  .max(MAX_OPTION_COUNT, `A question can have up to ${MAX_OPTION_COUNT} options.`)
  .refine(
    options => options.filter(option => option.isCorrect).length === 1,
    'Choose the correct option.',
  );

export const questionAnswerSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('short'), shortAnswer: shortAnswerSchema}),
  z.object({type: z.literal('choice'), options: optionListSchema}),
]);

/** Returns the message of the first rule that `value` violates, or null if it is valid. */
export function getValidationMessage(schema: z.ZodType, value: unknown): string | null {
  return schema.safeParse(value).error?.issues[0]?.message ?? null;
}

/** Returns `value` with its text trimmed, or throws a `UserError` for the first violated rule. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new UserError(result.error.issues[0]?.message);
  }
  return result.data;
}
