import {selectUnrecognizedQuestion, updateSearchText} from '../database/searchRepository';
import {createTaskQueue} from '../domain/createTaskQueue';
import type {ServiceContext} from './ServiceContext';
import {loadRecognitionScript} from './settings';
import {getStoredImagePath} from './storedImages';

/**
 * Fills `searchText` wherever it is null, one question at a time, now and after every commit.
 * An image that fails is retried at the next launch. Returns the function that stops it.
 */
export function startSearchTextRecognition(context: ServiceContext): () => void {
  const {database, textRecognizer} = context;
  const enqueueTask = createTaskQueue();
  const failedImageUris: string[] = [];
  let isStopped = false;

  async function recognizeNextQuestion() {
    const question = await selectUnrecognizedQuestion(database, failedImageUris);
    if (question === null || isStopped) {
      return;
    }
    try {
      const text = await textRecognizer.recognizeText(
        getStoredImagePath(context, question.imageUri),
        await loadRecognitionScript(context),
      );
      // This commit schedules the next question.
      await database.runTransaction(transaction => updateSearchText(transaction, question, text));
    } catch {
      failedImageUris.push(question.imageUri);
      scheduleRecognition();
    }
  }

  function scheduleRecognition() {
    enqueueTask(recognizeNextQuestion).catch(error =>
      console.warn('Failed to select a question for text recognition:', error),
    );
  }

  const unsubscribe = database.subscribeToCommits(scheduleRecognition);
  scheduleRecognition();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
