import {DEFAULT_CLEAN_UP_SETTINGS} from '../../src/imaging/defaultSettings';
import {createNote} from '../../src/services/notes';
import {createQuestion} from '../../src/services/saveQuestion';
import type {ServiceContext} from '../../src/services/ServiceContext';
import {createSubject} from '../../src/services/subjects';
import type {EncodedQuestionImage, QuestionAnswer} from '../../src/types/library';

/** The files hold placeholder bytes; pass real ones to a test that decodes them. */
export function buildImage(fields: Partial<EncodedQuestionImage> = {}): EncodedQuestionImage {
  return {
    imageBase64: btoa('image'),
    originalBase64: btoa('original'),
    thumbnailBase64: btoa('thumbnail'),
    maskBase64: null,
    width: 1200,
    height: 600,
    edits: {settings: DEFAULT_CLEAN_UP_SETTINGS, strokes: []},
    ...fields,
  };
}

/** The options are equal horizontal bands of the image, from the top. */
export function buildChoiceAnswer(labels: string[], correctIndex = 0): QuestionAnswer {
  return {
    type: 'choice',
    options: labels.map((label, index) => ({
      label,
      rect: {x: 0, y: index / labels.length, w: 1, h: 1 / labels.length},
      isCorrect: index === correctIndex,
    })),
  };
}

export function addSubject(context: ServiceContext, name = 'Biology'): Promise<string> {
  return createSubject(context, {name, colorKey: 'green', iconKey: 'biology'});
}

/** Adds the note to a new subject, "Biology", unless `subjectId` is given. */
export async function addNote(
  context: ServiceContext,
  title = 'Midterm',
  subjectId?: string,
): Promise<string> {
  return createNote(context, subjectId ?? (await addSubject(context)), title);
}

interface QuestionSeed {
  answer?: string | QuestionAnswer;
  image?: Partial<EncodedQuestionImage>;
  correctCount?: number;
  wrongCount?: number;
  lastStudiedAt?: number;
}

/** Sets the counts directly, without storing attempts. */
export async function addQuestion(
  context: ServiceContext,
  noteId: string,
  {answer = 'Mitochondria', image, correctCount, wrongCount, lastStudiedAt}: QuestionSeed = {},
): Promise<string> {
  const questionId = await createQuestion(
    context,
    noteId,
    buildImage(image),
    typeof answer === 'string' ? {type: 'short', shortAnswer: answer} : answer,
  );
  await context.database.runTransaction(transaction =>
    transaction.execute(
      'UPDATE questions SET correctCount = ?, wrongCount = ?, lastStudiedAt = ? WHERE id = ?',
      [correctCount ?? 0, wrongCount ?? 0, lastStudiedAt ?? null, questionId],
    ),
  );
  return questionId;
}
