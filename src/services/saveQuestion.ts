import {generateId} from '../database/generateId';
import {insertQuestion, updateAnswer, updateImage} from '../database/questionRepository';
import {parseInput, questionAnswerSchema} from '../domain/inputSchemas';
import type {SqlExecutor} from '../platform/Database';
import type {EncodedQuestionImage, QuestionAnswer, QuestionImageFields} from '../types/library';
import {changeNote} from './notes';
import {requireQuestion} from './questions';
import type {ServiceContext} from './ServiceContext';
import {
  createImageDirectory,
  deleteStoredImages,
  generateImageUri,
  getStoredImagePath,
  listImageUris,
} from './storedImages';

/** Returns the id of the new question. On failure, no row and no file remains. */
export async function createQuestion(
  context: ServiceContext,
  noteId: string,
  image: EncodedQuestionImage,
  answer: QuestionAnswer,
): Promise<string> {
  const validAnswer = parseInput(questionAnswerSchema, answer);
  return commitWithImage(context, image, async (transaction, imageFields) => {
    const id = await generateId(transaction);
    const time = context.clock.getTime();
    await changeNote(transaction, noteId, {updatedAt: time});
    await insertQuestion(
      transaction,
      {
        ...imageFields,
        id,
        noteId,
        type: validAnswer.type,
        shortAnswer: validAnswer.type === 'short' ? validAnswer.shortAnswer : null,
        searchText: null,
        correctCount: 0,
        wrongCount: 0,
        lastStudiedAt: null,
        createdAt: time,
        deletedAt: null,
      },
      validAnswer.type === 'choice' ? validAnswer.options : [],
    );
    return id;
  });
}

/** Replaces the answer, the type and the options. The counts and attempts are kept. */
export async function updateQuestionAnswer(
  {database}: ServiceContext,
  questionId: string,
  answer: QuestionAnswer,
): Promise<void> {
  const validAnswer = parseInput(questionAnswerSchema, answer);
  await database.runTransaction(async transaction => {
    await requireQuestion(transaction, questionId);
    await updateAnswer(transaction, questionId, validAnswer);
  });
}

/** Replaces all image files, and the answer if it is given. On failure, the question is unchanged. */
export async function updateQuestionImage(
  context: ServiceContext,
  questionId: string,
  image: EncodedQuestionImage,
  answer?: QuestionAnswer,
): Promise<void> {
  const validAnswer = parseInput(questionAnswerSchema.optional(), answer);
  const previousUris = await commitWithImage(context, image, async (transaction, imageFields) => {
    const previousQuestion = await requireQuestion(transaction, questionId);
    await updateImage(transaction, questionId, imageFields);
    if (validAnswer) {
      await updateAnswer(transaction, questionId, validAnswer);
    }
    return listImageUris(previousQuestion);
  });
  await deleteStoredImages(context, previousUris);
}

/** Writes the files of `image`, then commits `work`. If either fails, it deletes those files. */
async function commitWithImage<Result>(
  context: ServiceContext,
  image: EncodedQuestionImage,
  work: (transaction: SqlExecutor, imageFields: QuestionImageFields) => Promise<Result>,
): Promise<Result> {
  const newUris: string[] = [];

  async function writeImageFile(base64: string, extension: 'jpg' | 'png') {
    const uri = await generateImageUri(context, extension);
    // Recorded before the write, because a failed write can leave a partial file.
    newUris.push(uri);
    await context.fileStorage.writeBase64(getStoredImagePath(context, uri), base64);
    return uri;
  }

  try {
    await createImageDirectory(context);
    const imageFields = {
      imageUri: await writeImageFile(image.imageBase64, 'jpg'),
      originalUri: await writeImageFile(image.originalBase64, 'jpg'),
      thumbnailUri: await writeImageFile(image.thumbnailBase64, 'jpg'),
      maskUri: image.maskBase64 === null ? null : await writeImageFile(image.maskBase64, 'png'),
      imageWidth: image.width,
      imageHeight: image.height,
      imageEdits: image.edits,
    };
    return await context.database.runTransaction(transaction => work(transaction, imageFields));
  } catch (error) {
    await deleteStoredImages(context, newUris);
    throw error;
  }
}
