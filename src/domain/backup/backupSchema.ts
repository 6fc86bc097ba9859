import {z} from 'zod';

import {APPEARANCES, NOTE_SORT_ORDERS, RECOGNITION_SCRIPTS} from '../../types/settings';
import {
  noteTitleSchema,
  optionFieldsSchema,
  shortAnswerSchema,
  subjectFieldsSchema,
} from '../inputSchemas';
import {FINAL_COMPLETION_COUNT} from '../reminders';

export const BACKUP_FORMAT = 'redoleaf-backup';
export const BACKUP_FORMAT_VERSION = 1;

/** The name of the JSON file in an archive. Image paths are relative to its directory. */
export const BACKUP_DATA_FILE_NAME = 'redoleaf-data.json';

/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

const idSchema = z.string().min(1);
const countSchema = z.int().min(0);
const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP);
const daySchema = z.iso.date();
const imageUriSchema = z
  .string()
  .regex(/^images\/[\w-]+\.(jpg|png)$/, 'The image path is outside the backup’s images folder');

const cleanUpSettingsSchema = z.object({
  cleansBackground: z.boolean(),
  threshold: z.number().min(0).max(1),
  removesHandwriting: z.boolean(),
  keepsColors: z.boolean(),
});

// A stroke may extend past the edge of its image, so its coordinates have no range.
const strokeSchema = z.discriminatedUnion('tool', [
  z.object({
    tool: z.enum(['erase', 'restore']),
    width: z.number(),
    points: z.array(z.object({x: z.number(), y: z.number()})),
  }),
  z.object({
    tool: z.literal('eraseArea'),
    rect: z.object({x: z.number(), y: z.number(), w: z.number(), h: z.number()}),
  }),
]);

const subjectSchema = subjectFieldsSchema.extend({
  id: idSchema,
  sortIndex: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const noteSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  title: noteTitleSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const questionSchema = z.object({
  id: idSchema,
  noteId: idSchema,
  imageUri: imageUriSchema,
  originalUri: imageUriSchema,
  thumbnailUri: imageUriSchema,
  maskUri: imageUriSchema.nullable(),
  imageWidth: z.int().min(1),
  imageHeight: z.int().min(1),
  imageEdits: z.object({settings: cleanUpSettingsSchema, strokes: z.array(strokeSchema)}),
  searchText: z.string().nullable(),
  type: z.enum(['short', 'choice']),
  shortAnswer: shortAnswerSchema.nullable(),
  correctCount: countSchema,
  wrongCount: countSchema,
  lastStudiedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

const choiceOptionSchema = optionFieldsSchema.extend({questionId: idSchema, index: countSchema});

const attemptSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  noteId: idSchema,
  correct: z.boolean(),
  at: timestampSchema,
  day: daySchema,
});

/** The fields that every format version has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().min(1),
});

export const backupSchema = backupHeaderSchema.extend({
  createdAt: timestampSchema,
  subjects: z.array(subjectSchema),
  notes: z.array(noteSchema),
  questions: z.array(questionSchema),
  choiceOptions: z.array(choiceOptionSchema),
  attempts: z.array(attemptSchema),
  reminderState: z.object({
    enabled: z.boolean(),
    completionCount: countSchema.max(FINAL_COMPLETION_COUNT),
    isComplete: z.boolean(),
    completedDay: daySchema.nullable(),
  }),
  settings: z.object({
    appearance: z.enum(APPEARANCES),
    recognitionScript: z.enum(RECOGNITION_SCRIPTS).nullable(),
    noteSortOrder: z.enum(NOTE_SORT_ORDERS),
    lastCleanUpSettings: cleanUpSettingsSchema.nullable(),
  }),
  /** Image paths whose files were already missing when the backup was written. */
  missingImages: z.array(imageUriSchema),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupQuestion = z.infer<typeof questionSchema>;
export type BackupOption = z.infer<typeof choiceOptionSchema>;

/** The part of a backup that mirrors the database. */
export type BackupTables = Omit<Backup, 'format' | 'formatVersion' | 'createdAt' | 'missingImages'>;
