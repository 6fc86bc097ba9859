import {fireEvent, screen} from '@testing-library/react-native';

import {loadSubjects} from '../../src/services/subjects';
import {createTestContext} from '../support/createTestContext';
import {addNote, addQuestion, addSubject} from '../support/libraryBuilders';
import {renderApp, restartApp} from '../support/renderApp';
import {countQuestionData, countRows, NO_QUESTION_DATA} from '../support/storageState';
import {pressButton, pressButtonsAtOnce, pressControl, typeText} from '../support/userActions';

async function renderLibrary() {
  const context = await createTestContext();
  const subjectId = await addSubject(context, 'Biology');
  const noteId = await addNote(context, 'Midterm', subjectId);
  await addQuestion(context, noteId, {correctCount: 7, lastStudiedAt: context.clock.getTime()});
  await addQuestion(context, noteId, {correctCount: 2});
  await addNote(context, 'Final', subjectId);
  await addSubject(context, 'Chemistry');
  return renderApp(context);
}

test('a fresh install shows the empty state and has no records', async () => {
  const context = await renderApp();
  expect(await screen.findByText('Add your first subject')).toBeOnTheScreen();
  for (const table of ['subjects', 'notes', 'questions', 'attempts']) {
    expect(await countRows(context, table)).toBe(0);
  }
});

test('a new note is listed under its new subject with 0 questions', async () => {
  await renderApp();
  await pressButton('Add subject');
  await typeText('Name', 'Biology');
  await pressButton('Save');
  await pressButton(/^Biology/);
  await pressButton('Add note');
  await typeText('Title', 'Midterm');
  await pressButton('Save');

  expect(await screen.findByRole('button', {name: 'Midterm, 0 questions'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Biology'})).toBeOnTheScreen();
});

describe('the subject form', () => {
  async function openForm(name: string) {
    const context = await renderApp();
    await pressButton('Add subject');
    await typeText('Name', name);
    return context;
  }

  test('explains a blank name', async () => {
    await openForm('  ');
    await pressButton('Save');
    expect(await screen.findByText('Enter a name for the subject.')).toBeOnTheScreen();
  });

  test('stores one subject after a double tap on Save', async () => {
    const context = await openForm('Biology');

    await pressButtonsAtOnce('Save', 'Save');
    await screen.findByRole('button', {name: /^Biology/});
    expect(await countRows(context, 'subjects')).toBe(1);
  });

  test('stores the chosen color and icon', async () => {
    const context = await openForm('Biology');
    await pressControl('radio', 'Teal');
    await pressControl('radio', 'Music');
    await pressButton('Save');
    await screen.findByRole('button', {name: /^Biology/});
    expect(await loadSubjects(context)).toMatchObject([{colorKey: 'teal', iconKey: 'music'}]);
  });

  test('asks before it discards a typed name', async () => {
    await openForm('Biology');
    await pressButton('Dismiss');
    await pressButton('Keep editing');
    expect(await screen.findByDisplayValue('Biology')).toBeOnTheScreen();
  });

  test('keeps the name and says why when the disk is full', async () => {
    const context = await openForm('Biology');
    context.device.isDiskFull = true;
    await pressButton('Save');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    await pressButton('OK');
    expect(await screen.findByDisplayValue('Biology')).toBeOnTheScreen();
  });
});

test('the home screen shows what needs review', async () => {
  await renderLibrary();
  expect(await screen.findByText('1 question still needs review')).toBeOnTheScreen();
  expect(screen.getByLabelText('Biology, 2 notes · 2 questions, 1 to review')).toBeOnTheScreen();
});

test('a note shows its counts and when it was studied', async () => {
  await renderLibrary();
  await pressButton(/^Biology/);
  expect(
    await screen.findByLabelText('Midterm, 2 questions · 1 mastered, Studied today'),
  ).toBeOnTheScreen();
});

test('deleting a subject from its own menu names its contents and returns home', async () => {
  const context = await renderLibrary();
  await pressButton(/^Biology/);
  await pressButton('Subject options');
  await pressButton('Delete subject');
  await screen.findByText('Delete Biology with its 2 notes and 2 questions?');
  await pressButton('Delete');

  await screen.findByRole('button', {name: /^Chemistry/});
  expect(screen.queryByText('Biology')).toBeNull();
  expect(await countQuestionData(context)).toEqual(NO_QUESTION_DATA);
});

test('cancelling the confirmation deletes nothing', async () => {
  const context = await renderLibrary();
  fireEvent(await screen.findByRole('button', {name: /^Biology/}), 'longPress');
  await pressButton('Delete subject');
  await pressButton('Cancel');

  expect(await countRows(context, 'subjects')).toBe(2);
});

test('a renamed note shows its new title', async () => {
  await renderLibrary();
  await pressButton(/^Biology/);
  await pressButton('Options for Final');
  await pressButton('Rename note');
  await typeText('Title', 'Retake');
  await pressButton('Save');
  expect(await screen.findByRole('button', {name: /^Retake/})).toBeOnTheScreen();
});

test('moving a note updates the counts of both subjects', async () => {
  await renderLibrary();
  await pressButton(/^Biology/);
  await pressButton('Options for Midterm');
  await pressButton('Move to another subject');
  await pressButton('Chemistry');
  await pressButton('Back');

  expect(await screen.findByLabelText(/^Chemistry, 1 note · 2 questions/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Biology, 1 note · 0 questions')).toBeOnTheScreen();
});

test('the sort order of notes survives a restart', async () => {
  const context = await renderLibrary();
  await pressButton(/^Biology/);
  await pressButton('Sort notes: Recent');
  await pressControl('radio', 'Most to review');
  await screen.findByRole('button', {name: 'Sort notes: Most to review'});

  await restartApp(context);
  await pressButton(/^Biology/);

  const titles = await screen.findAllByText(/^(Midterm|Final)$/);
  expect(titles.map(title => title.props.children)).toEqual(['Midterm', 'Final']);
});

test('a screen reader reorders subjects without dragging', async () => {
  await renderLibrary();
  await pressButton('Reorder subjects');
  fireEvent(await screen.findByLabelText('Chemistry, position 2'), 'accessibilityAction', {
    nativeEvent: {actionName: 'moveUp'},
  });
  expect(await screen.findByLabelText('Chemistry, position 1')).toBeOnTheScreen();
});

test('a database of a newer version shows an error instead of an empty library', async () => {
  const context = await createTestContext();
  await context.database.execute('PRAGMA user_version = 99');
  await renderApp(context);
  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
});
