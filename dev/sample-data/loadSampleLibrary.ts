import {subDays} from 'date-fns';

import {insertAttempt} from '../../src/database/attemptRepository';
import {generateId} from '../../src/database/generateId';
import {insertNote} from '../../src/database/noteRepository';
import {insertQuestion} from '../../src/database/questionRepository';
import {requestReminderPermissionOnce} from '../../src/services/reminders/reminderSettings';
import type {ServiceContext} from '../../src/services/ServiceContext';
import {createImageDirectory} from '../../src/services/storedImages';
import {createSubject} from '../../src/services/subjects';
import {createRandom, type Random} from './createRandom';
import {generateAttempts} from './generateAttempts';
import {storeSampleImages} from './storeSampleImages';
import {BIOLOGY} from './subjects/biology';
import {ENGLISH} from './subjects/english';
import {HISTORY} from './subjects/history';
import {MATHEMATICS} from './subjects/mathematics';
import type {SampleNote} from './types';

const SUBJECTS = [BIOLOGY, MATHEMATICS, ENGLISH, HISTORY];
/** Older than every attempt. */
const MIN_NOTE_AGE_DAYS = 32;

async function addSampleNote(
  context: ServiceContext,
  subjectId: string,
  {title, daysSinceStudied, correctCounts, questions}: SampleNote,
  random: Random,
) {
  const now = context.clock.getTime();
  const createdAt = subDays(now, MIN_NOTE_AGE_DAYS + daysSinceStudied).getTime();
  const entries = await Promise.all(
    questions.map(async (question, index) => ({
      question,
      attempts: generateAttempts(now, daysSinceStudied, correctCounts[index] ?? 0, random),
      ...(await storeSampleImages(context, question, random)),
    })),
  );

  await context.database.runTransaction(async transaction => {
    const noteId = await generateId(transaction);
    await insertNote(transaction, {id: noteId, subjectId, title, createdAt, updatedAt: createdAt});

    for (const [index, {question, attempts, imageFields, options}] of entries.entries()) {
      const id = await generateId(transaction);
      await insertQuestion(
        transaction,
        {
          ...imageFields,
          id,
          noteId,
          type: question.options ? 'choice' : 'short',
          shortAnswer: question.options ? null : question.answer,
          searchText: [question.text, ...(question.options ?? [])].join('\n'),
          correctCount: attempts.filter(attempt => attempt.correct).length,
          wrongCount: attempts.filter(attempt => !attempt.correct).length,
          lastStudiedAt: attempts[0]?.at ?? null,
          createdAt: createdAt + index,
          deletedAt: null,
        },
        options,
      );
      for (const attempt of attempts) {
        await insertAttempt(transaction, {...attempt, questionId: id, noteId});
      }
    }
  });
}

/** Adds the library of a student who has used the app for a month. */
export async function loadSampleLibrary(context: ServiceContext): Promise<void> {
  const random = createRandom(1);
  await createImageDirectory(context);
  for (const {notes, ...subjectFields} of SUBJECTS) {
    const subjectId = await createSubject(context, subjectFields);
    for (const note of notes) {
      await addSampleNote(context, subjectId, note, random);
    }
  }
  await requestReminderPermissionOnce(context);
}
