import type {CaptureTarget} from '../../types/entities';
import type {EncodedQuestionImage, QuestionAnswer} from '../../types/library';
import {requestReminderPermissionOnce} from '../reminders/reminderSettings';
import {createQuestion, updateQuestionImage} from '../saveQuestion';
import type {ServiceContext} from '../ServiceContext';
import {saveSettings} from '../settings';

export async function saveCapture(
  context: ServiceContext,
  target: CaptureTarget,
  image: EncodedQuestionImage,
  answer: QuestionAnswer,
): Promise<void> {
  if (target.kind === 'newQuestion') {
    await createQuestion(context, target.noteId, image, answer);
  } else {
    await updateQuestionImage(context, target.questionId, image, answer);
  }
  // The question is stored: a failure reported now would make the user save it twice.
  await saveSettings(context, {lastCleanUpSettings: image.edits.settings}).catch(error =>
    console.warn('Failed to store the clean-up settings:', error),
  );
  void requestReminderPermissionOnce(context);
}
