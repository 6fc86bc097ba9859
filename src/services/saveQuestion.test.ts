import {createTestContext, type TestContext} from '../../test/support/createTestContext';
import {
  addNote,
  addQuestion,
  buildChoiceAnswer,
  buildImage,
} from '../../test/support/libraryBuilders';
import {countQuestionData, listImageFiles, NO_QUESTION_DATA} from '../../test/support/storageState';
import {loadQuestion} from './questions';
import {createQuestion, updateQuestionAnswer, updateQuestionImage} from './saveQuestion';
import {listImageUris, readStoredImage} from './storedImages';
import {deleteQuestions} from './undo';

const SHORT_ANSWER = {type: 'short', shortAnswer: ' Mitochondria '} as const;

let context: TestContext;
let noteId: string;
beforeEach(async () => {
  context = await createTestContext();
  noteId = await addNote(context);
});

describe('createQuestion', () => {
  test('stores each file under a relative path', async () => {
    const image = buildImage({maskBase64: btoa('mask')});
    const question = await loadQuestion(
      context,
      await createQuestion(context, noteId, image, SHORT_ANSWER),
    );

    const uris = listImageUris(question!);
    const contents = await Promise.all(uris.map(uri => readStoredImage(context, uri)));
    expect(contents.map(atob)).toEqual(['image', 'original', 'thumbnail', 'mask']);
    expect(question?.maskUri).toMatch(/^images\/\w+\.png$/);
  });

  test('stores the trimmed answer, the size and the edits', async () => {
    const image = buildImage();
    const questionId = await createQuestion(context, noteId, image, SHORT_ANSWER);
    expect(await loadQuestion(context, questionId)).toMatchObject({
      shortAnswer: 'Mitochondria',
      imageWidth: image.width,
      imageHeight: image.height,
      imageEdits: image.edits,
      correctCount: 0,
    });
  });

  test('stores the options in order', async () => {
    const answer = buildChoiceAnswer(['a<b', ''], 1);
    const questionId = await createQuestion(context, noteId, buildImage(), answer);
    expect((await loadQuestion(context, questionId))?.options).toMatchObject([
      {index: 0, label: 'a<b', isCorrect: false, rect: {x: 0, y: 0, w: 1, h: 0.5}},
      {index: 1, label: '', isCorrect: true, rect: {x: 0, y: 0.5, w: 1, h: 0.5}},
    ]);
  });

  test('leaves nothing if the second file does not fit', async () => {
    context.device.freeByteCount = 'image'.length;
    await expect(createQuestion(context, noteId, buildImage(), SHORT_ANSWER)).rejects.toThrow(
      'ENOSPC',
    );
    expect(await countQuestionData(context)).toEqual(NO_QUESTION_DATA);
  });

  test('leaves nothing if the note is deleted', async () => {
    await expect(createQuestion(context, 'deleted', buildImage(), SHORT_ANSWER)).rejects.toThrow(
      'This note has been deleted.',
    );
    expect(await countQuestionData(context)).toEqual(NO_QUESTION_DATA);
  });

  test('refuses an answer of spaces', async () => {
    await expect(addQuestion(context, noteId, {answer: '  '})).rejects.toThrow(
      'Enter the correct answer.',
    );
  });
});

describe('editing', () => {
  const PROGRESS = {correctCount: 5, wrongCount: 3};
  let questionId: string;
  beforeEach(async () => {
    const answer = buildChoiceAnswer(['a', 'b']);
    questionId = await addQuestion(context, noteId, {answer, ...PROGRESS});
  });

  test('a change of type drops the options and keeps the progress', async () => {
    await updateQuestionAnswer(context, questionId, SHORT_ANSWER);
    expect(await loadQuestion(context, questionId)).toMatchObject({
      type: 'short',
      shortAnswer: 'Mitochondria',
      options: [],
      ...PROGRESS,
    });
  });

  test('a new image gets new file names, and the previous files are deleted', async () => {
    const previousFiles = listImageFiles(context);
    await updateQuestionImage(context, questionId, buildImage());

    const uris = listImageUris((await loadQuestion(context, questionId))!);
    expect(listImageFiles(context)).toEqual(uris.sort());
    expect(uris.filter(uri => previousFiles.includes(uri))).toEqual([]);
  });

  test('a new image and its answer are saved together, and the progress is kept', async () => {
    await updateQuestionImage(context, questionId, buildImage({width: 300}), SHORT_ANSWER);
    expect(await loadQuestion(context, questionId)).toMatchObject({
      imageWidth: 300,
      shortAnswer: 'Mitochondria',
      ...PROGRESS,
    });
  });

  test('a failed commit keeps the previous image and answer', async () => {
    const previousQuestion = await loadQuestion(context, questionId);
    const previousFiles = listImageFiles(context);
    jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));

    await expect(
      updateQuestionImage(context, questionId, buildImage(), SHORT_ANSWER),
    ).rejects.toThrow('disk is full');

    expect(await loadQuestion(context, questionId)).toEqual(previousQuestion);
    expect(listImageFiles(context)).toEqual(previousFiles);
  });

  test('a deleted question cannot be edited', async () => {
    await deleteQuestions(context, [questionId]);
    await expect(updateQuestionAnswer(context, questionId, SHORT_ANSWER)).rejects.toThrow(
      'This question has been deleted.',
    );
  });
});
