import {
  addNote,
  addSubject,
  changeDatabase,
  dismissOverlay,
  openSampleNote,
} from '../../../test/e2e/support/librarySteps';
import type {Phone} from '../../../test/e2e/support/Phone';
import type {Capture, Scenario} from '../Scenario';

const LONG_NAME = 'Advanced Molecular Biology 🧬 생명과학 Y13';
const LONG_TITLE = 'Second mock examination, paper 2 (calculator) and retake 📝';

function selectFilter(phone: Phone, name: RegExp) {
  return phone.page.getByRole('radio', {name}).tap();
}

function waitForUndoToExpire(phone: Phone) {
  return phone.getButton('Undo').waitFor({state: 'detached'});
}

function searchFor(phone: Phone, query: string) {
  return phone.page.getByRole('searchbox').fill(query);
}

export const scenarios: Scenario[] = [
  {
    name: 'first-run',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await capture('subjects-empty');
      await phone.tapButton('Add subject');
      await phone.tapButton('Save');
      await capture('subject-form-error');
      await phone.fillField('Name', 'Chemistry');
      await capture('subject-form');
      await phone.tapButton('Cancel');
      await capture('discard-changes');
      await phone.tapButton('Discard');
      await addSubject(phone, 'Biology');
      await capture('subjects-one');
      await phone.tapButton(/^Biology/);
      await capture('notes-empty');
      await addNote(phone, 'Midterm');
      await capture('notes-one');
      await phone.tapButton(/^Midterm/);
      await capture('note-empty');
    },
  },
  {
    name: 'subjects',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await capture('subjects');
      await phone.longPress(phone.getButton(/^Biology/));
      await capture('subject-menu');
      await phone.tapButton('Delete subject');
      await capture('subject-delete');
      await phone.tapButton('Cancel');
      await phone.tapButton('Reorder subjects');
      await capture('subjects-reorder');
      await phone.tapButton('Done');
      await phone.tapButton(/^Biology/);
      await capture('notes');
      await phone.tapButton(/^Sort notes/);
      await capture('notes-sort');
      await dismissOverlay(phone);
      await phone.tapButton('Options for Midterm');
      await phone.tapButton('Move to another subject');
      await capture('note-move');
      await dismissOverlay(phone);
      await phone.tapButton('Options for Midterm');
      await phone.tapButton('Rename note');
      await capture('note-form');
    },
  },
  {
    name: 'note',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openSampleNote(phone);
      await capture('note');
      await phone.longPress(phone.getButton(/^Question 1,/));
      await capture('note-selection');
      await phone.tapButton('Move');
      await capture('questions-move');
      await dismissOverlay(phone);
      await phone.tapButton('Close');
      await selectFilter(phone, /^Mastered/);
      await capture('note-mastered');
      await phone.tapButton('Back');
      await phone.tapButton(/^Genetics quiz/);
      await selectFilter(phone, /^To review/);
      await capture('note-nothing-to-review');
      await phone.tapButton('Show all');
      await capture('note-undo', async () => {
        await waitForUndoToExpire(phone);
        await phone.tapButton('Select questions');
        await phone.tapButton('Select all');
        await phone.tapButton('Reset');
      });
      await selectFilter(phone, /^Mastered/);
      await waitForUndoToExpire(phone);
      await capture('note-none-mastered');
    },
  },
  {
    name: 'question',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openSampleNote(phone);
      await phone.tapButton(/^Question 1,/);
      await capture('question');
      await phone.tapButton('Show answer');
      await capture('question-choice-answer');
      await phone.tapButton('Question options');
      await capture('question-menu');
      await dismissOverlay(phone);
      await phone.tapButton('Back');
      await phone.tapButton(/^Question 2,/);
      await phone.tapButton('Show answer');
      await capture('question-history', () => phone.getText('Added').scrollIntoViewIfNeeded());
    },
  },
  {
    name: 'search',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await phone.tapButton('Search');
      await capture('search-start');
      await searchFor(phone, 'gen');
      await capture('search-results');
      await searchFor(phone, 'zeppelin');
      await capture('search-no-matches');
    },
  },
  {
    name: 'extremes',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await changeDatabase(phone, [
        `UPDATE subjects SET name = '${LONG_NAME}' WHERE name = 'Biology'`,
        `UPDATE notes SET title = '${LONG_TITLE}' WHERE title = 'Midterm'`,
        "UPDATE questions SET thumbnailUri = 'images/missing.jpg' WHERE shortAnswer = '12'",
        'UPDATE questions SET correctCount = correctCount + 7, wrongCount = 12',
      ]);
      await capture('subjects-long-names');
      await phone.tapButton(/^Advanced/);
      await capture('notes-long-names');
      await phone.tapButton(/^Second mock/);
      await capture('note-long-names', () =>
        phone.getText('Image missing').scrollIntoViewIfNeeded(),
      );
      await changeDatabase(phone, ['ALTER TABLE notes RENAME TO damagedNotes']);
      await capture('subjects-error');
    },
  },
];
