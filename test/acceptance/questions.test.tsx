import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';

import {MASTERY_DIVIDER_MESSAGE} from '../../src/domain/mastery';
import {recordAttempt} from '../../src/services/attempts';
import {loadQuestions} from '../../src/services/questions';
import {getStoredImageUri} from '../../src/services/storedImages';
import {createTestContext, type TestContext} from '../support/createTestContext';
import {addNote, addQuestion, addSubject, buildChoiceAnswer} from '../support/libraryBuilders';
import {renderApp, restartApp} from '../support/renderApp';
import {countRows} from '../support/storageState';
import {openMidterm, pressButton, pressControl, typeText} from '../support/userActions';

let context: TestContext;
/** In study order, with 0, 5 and 7 correct answers. */
let questionIds: string[];

beforeEach(async () => {
  context = await createTestContext();
  const subjectId = await addSubject(context);
  const noteId = await addNote(context, 'Midterm', subjectId);
  await addNote(context, 'Final', subjectId);
  const answer = buildChoiceAnswer(['Ribosome', 'Nucleus'], 1);
  questionIds = [
    await addQuestion(context, noteId, {answer: 'Osmosis'}),
    await addQuestion(context, noteId, {answer, correctCount: 5, wrongCount: 3}),
    await addQuestion(context, noteId, {correctCount: 7}),
  ];
});

async function openNote() {
  await openMidterm(context);
  await screen.findByRole('radio', {name: 'All 3'});
}

async function selectQuestions(...positions: number[]) {
  await pressButton('Select questions');
  for (const position of positions) {
    await pressButton(new RegExp(`^Question ${position},`));
  }
}

/** Waits until the list shows these badges and dividers, in this order. */
function waitForList(expectedTexts: string[]) {
  return waitFor(() => {
    const texts = screen.queryAllByText(/^\d+ correct$|studied enough/);
    expect(texts.map(text => text.props.children)).toEqual(expectedTexts);
  });
}

const FULL_LIST = ['0 correct', '5 correct', MASTERY_DIVIDER_MESSAGE, '7 correct'];

describe('Note Detail', () => {
  test('lists the questions in study order, with the divider before the mastered', async () => {
    await openNote();
    await waitForList(FULL_LIST);
  });

  test('loads only thumbnails', async () => {
    await openNote();
    const questions = await loadQuestions(context, questionIds);
    expect(screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri)).toEqual(
      questions.map(question => getStoredImageUri(context, question.thumbnailUri)),
    );
  });

  test('says so when an image file is missing', async () => {
    await openNote();
    fireEvent(screen.UNSAFE_getAllByType(Image)[0]!, 'error');
    expect(screen.getByText('Image missing')).toBeOnTheScreen();
  });

  test('filters the questions to review', async () => {
    await openNote();
    await pressControl('radio', 'To review 2');
    await waitForList(['0 correct', '5 correct']);
  });

  test('a bulk reset has one Undo', async () => {
    await openNote();
    await selectQuestions(2, 3);
    await pressButton('Reset');
    await waitForList(['0 correct', '0 correct', '0 correct']);
    await screen.findByText('2 questions reset');

    await pressButton('Undo');
    await waitForList(FULL_LIST);
  });

  test('a bulk delete spares selected questions that the filter hides', async () => {
    await openNote();
    await selectQuestions(1, 3);
    await pressControl('radio', 'Mastered 1');
    await pressButton('Delete');
    await pressButton('Show all');
    await waitForList(['0 correct', '5 correct']);
  });

  test('a move updates both notes and offers no Undo', async () => {
    await openNote();
    await selectQuestions(2, 3);
    await pressButton('Move');
    await pressButton('Final');
    await waitForList(['0 correct']);
    await pressButton('Back');

    expect(await screen.findByLabelText(/^Final, 2 questions · 1 mastered/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });

  test('a move can create its target note', async () => {
    await openNote();
    await selectQuestions(1);
    await pressButton('Move');
    await pressButton('New note in Biology');
    await typeText('Title', 'Retake');
    await pressButton('Save');
    expect(await screen.findByText('1 question moved to Retake')).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  async function deleteFirstQuestion() {
    await selectQuestions(1);
    await pressButton('Delete');
    await screen.findAllByText('Question deleted');
  }

  test('has one toast for each deletion, also after navigation', async () => {
    await openNote();
    await deleteFirstQuestion();
    await deleteFirstQuestion();
    await pressButton('Back');
    await screen.findByLabelText(/^Midterm, 1 question/);
    expect(screen.getAllByRole('button', {name: 'Undo'})).toHaveLength(2);
  });

  test('is offered again after a restart within the window', async () => {
    await openNote();
    await deleteFirstQuestion();
    await restartApp(context);
    await pressButton('Undo');
    expect(await screen.findByLabelText(/^Biology, 2 notes · 3 questions/)).toBeOnTheScreen();
  });

  test('disappears when the window closes, and the question is purged', async () => {
    await openNote();
    await deleteFirstQuestion();
    context.clock.advanceTime(5000);

    await waitFor(() => expect(screen.queryByText('Question deleted')).toBeNull());
    await act(async () => {});
    expect(await countRows(context, 'questions')).toBe(2);
  });
});

describe('Question Detail', () => {
  test('hides a short answer until asked', async () => {
    await openNote();
    await pressButton(/^Question 1,/);
    await screen.findByRole('button', {name: 'Show answer'});
    expect(screen.queryByText('Osmosis')).toBeNull();

    await pressButton('Show answer');
    expect(screen.getByText('Osmosis')).toBeOnTheScreen();
  });

  test('marks the correct option when asked', async () => {
    await openNote();
    await pressButton(/^Question 2,/);
    await pressButton('Show answer');
    expect(screen.getByLabelText('Nucleus, correct')).toBeOnTheScreen();
  });

  test('shows the counts and the attempts', async () => {
    context.clock.advanceTime(30 * 60_000);
    await recordAttempt(context, questionIds[1]!, false);
    await openNote();
    await pressButton(/^Question 2,/);
    expect(await screen.findByLabelText('Missed: 4')).toBeOnTheScreen();
    expect(screen.getByText('Today, 10:30')).toBeOnTheScreen();
  });

  test('closes on delete, and Undo returns the question to its note', async () => {
    await openNote();
    await pressButton(/^Question 2,/);
    await pressButton('Question options');
    await pressButton('Delete question');
    await waitForList(['0 correct', MASTERY_DIVIDER_MESSAGE, '7 correct']);

    await pressButton('Undo');
    await waitForList(FULL_LIST);
  });
});

describe('Search', () => {
  async function searchFor(query: string) {
    await renderApp(context);
    await pressButton('Search');
    await typeText('Search', query);
  }

  test('finds a question by the text recognized in its image', async () => {
    context.script.recognizedText = '세포의 에너지';
    await searchFor('에너');
    expect(await screen.findAllByText('Biology · Midterm')).toHaveLength(3);
  });

  test('opens the question of a result', async () => {
    await searchFor('osmo');
    await pressButton('Question in Biology, Midterm, 0 correct');
    await pressButton('Show answer');
    expect(screen.getByText('Osmosis')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await searchFor('zeppelin');
    expect(await screen.findByText(/^Nothing contains “zeppelin”/)).toBeOnTheScreen();
  });
});
