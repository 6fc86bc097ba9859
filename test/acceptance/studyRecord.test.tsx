import {fireEvent, screen} from '@testing-library/react-native';

// The app loads this screen lazily; importing it here keeps compiling ECharts out of a test's timeout.
import '../../src/screens/record/StudyRecordScreen';
import {deleteNote} from '../../src/services/notes';
import {createTestContext, type TestContext} from '../support/createTestContext';
import {addNote, addQuestion} from '../support/libraryBuilders';
import {renderApp} from '../support/renderApp';
import {addAttempts} from '../support/studyBuilders';
import {pressButton} from '../support/userActions';

const STUDIED_DAY_NAME = /: \d+ correct, \d+ missed$/;

// The test clock reads Wednesday 14 January 2026.
async function createHistory(resultsByDay: Record<string, boolean[]>) {
  const context = await createTestContext();
  const noteId = await addNote(context);
  const questionId = await addQuestion(context, noteId);
  for (const [day, results] of Object.entries(resultsByDay)) {
    await addAttempts(context, questionId, day, results);
  }
  return {context, noteId};
}

async function openRecord(context: TestContext) {
  await renderApp(context);
  await pressButton('Study Record');
}

async function listStudiedDays() {
  const days = await screen.findAllByRole('button', {name: STUDIED_DAY_NAME});
  return days.map(day => day.props.accessibilityLabel);
}

test('the record is empty before the first answer', async () => {
  await openRecord(await createTestContext());

  expect(await screen.findByText('No study yet')).toBeOnTheScreen();
});

test('both study dates are marked, with their counts', async () => {
  const {context} = await createHistory({'2026-01-12': [true, false, true], '2026-01-14': [true]});
  await openRecord(context);

  expect(await listStudiedDays()).toEqual([
    'Monday 12 January: 2 correct, 1 missed',
    'Wednesday 14 January: 1 correct, 0 missed',
  ]);
});

test('each bar is labelled with the solve count of its day', async () => {
  const {context} = await createHistory({'2026-01-12': [true, false, true], '2026-01-14': [true]});
  await openRecord(context);
  await listStudiedDays();

  const chart = screen.getByTestId('solve-chart');
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 340}}});

  const labels = chart.findAll(node => String(node.type) === 'RNSVGTSpan');
  expect(labels.map(label => label.props.content).sort()).toEqual(['1', '3']);
});

test('the summary shows the streak, the week and the accuracy', async () => {
  const {context} = await createHistory({
    '2026-01-09': [false],
    '2026-01-13': [true, true],
    '2026-01-14': [true],
  });
  await openRecord(context);

  expect(await screen.findByLabelText('Day streak: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Correct: 75%')).toBeOnTheScreen();
});

test('the strip pages back to the first week of study and no further', async () => {
  const {context} = await createHistory({'2026-01-06': [true]});
  await openRecord(context);

  await pressButton('Previous week');

  expect(await listStudiedDays()).toEqual(['Tuesday 6 January: 1 correct, 0 missed']);
  expect(screen.getByRole('button', {name: 'Previous week'})).toBeDisabled();
});

test('the strip expands to the month', async () => {
  const {context} = await createHistory({'2026-01-01': [true], '2026-01-09': [false]});
  await openRecord(context);

  await pressButton('January 2026, show month');

  expect(await listStudiedDays()).toEqual([
    'Thursday 1 January: 1 correct, 0 missed',
    'Friday 9 January: 0 correct, 1 missed',
  ]);
});

test('a day lists the attempts of a deleted note under "Deleted notes"', async () => {
  const {context, noteId} = await createHistory({'2026-01-12': [true, true, false]});
  await deleteNote(context, noteId);
  await openRecord(context);

  await pressButton(/^Monday 12 January/);

  expect(await screen.findByLabelText('Solved: 3')).toBeOnTheScreen();
  expect(await screen.findByText('Deleted notes')).toBeOnTheScreen();
});

test('a note shows its all-time total and accuracy', async () => {
  const {context} = await createHistory({'2025-11-03': [true, false], '2026-01-12': [true]});
  await openRecord(context);

  expect(await screen.findByRole('button', {name: /Midterm/})).toHaveTextContent(
    /3 solved\s*66% correct/,
  );
});

test('a note total opens its note', async () => {
  const {context} = await createHistory({'2026-01-12': [true]});
  await openRecord(context);

  await pressButton(/Midterm/);

  expect(await screen.findByRole('button', {name: 'Add Question'})).toBeOnTheScreen();
});
