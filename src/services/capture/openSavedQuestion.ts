import {
  createAnswerDraft,
  EMPTY_ANSWER_DRAFT,
  mapOptionRects,
  type AnswerDraft,
} from '../../domain/answerDraft';
import {UserError} from '../../domain/UserError';
import {decodeImage, decodeMask} from '../../imaging/codec';
import {startCleanUp, type CleanUpJob} from '../../imaging/startCleanUp';
import type {CaptureTarget} from '../../types/entities';
import type {Size} from '../../types/geometry';
import type {ImageEdits} from '../../types/imageEdits';
import {getImagingContext} from '../getImagingContext';
import {requireQuestion} from '../questions';
import type {ServiceContext} from '../ServiceContext';
import {readStoredImage} from '../storedImages';

export interface SavedAnswer {
  draft: AnswerDraft;
  imageBase64: string;
  imageSize: Size;
}

export interface SavedCleanUp {
  /** The caller disposes it. */
  job: CleanUpJob;
  edits: ImageEdits;
  originalBase64: string;
}

function readRequiredImage(context: ServiceContext, uri: string): Promise<string> {
  return readStoredImage(context, uri).catch(cause => {
    const message = 'This question’s image is missing. Go back and choose Replace image.';
    throw new UserError(message, {cause});
  });
}

/** A replacement image keeps the question's answer, but its option boxes must be placed again. */
export async function loadInitialAnswer(
  context: ServiceContext,
  target: CaptureTarget,
): Promise<AnswerDraft> {
  if (target.kind === 'newQuestion') {
    return EMPTY_ANSWER_DRAFT;
  }
  const question = await requireQuestion(context.database, target.questionId);
  return mapOptionRects(createAnswerDraft(question), () => null);
}

export async function openSavedAnswer(
  context: ServiceContext,
  questionId: string,
): Promise<SavedAnswer> {
  const question = await requireQuestion(context.database, questionId);
  return {
    draft: createAnswerDraft(question),
    imageBase64: await readRequiredImage(context, question.imageUri),
    imageSize: {width: question.imageWidth, height: question.imageHeight},
  };
}

/** Without a readable mask, the job runs the model again. */
export async function openSavedCleanUp(
  context: ServiceContext,
  questionId: string,
): Promise<SavedCleanUp> {
  const imaging = getImagingContext(context);
  const {originalUri, maskUri, imageEdits} = await requireQuestion(context.database, questionId);
  const originalBase64 = await readRequiredImage(context, originalUri);
  const crop = decodeImage(imaging, originalBase64);
  const mask =
    maskUri === null
      ? null
      : await readStoredImage(context, maskUri)
          .then(base64 => decodeMask(imaging, base64))
          .catch(() => null);
  return {job: startCleanUp(imaging, crop, mask), edits: imageEdits, originalBase64};
}
