import {generateId} from '../database/generateId';
import {
  deleteNoteRow,
  insertNote,
  selectNote,
  selectNotes,
  updateNote,
} from '../database/noteRepository';
import {selectImageUris} from '../database/questionRepository';
import {selectSubject, selectSubjects} from '../database/subjectRepository';
import {noteTitleSchema, parseInput} from '../domain/inputSchemas';
import {UserError} from '../domain/UserError';
import type {SqlExecutor} from '../platform/Database';
import type {Note, Subject} from '../types/entities';
import type {NoteWithSubject} from '../types/library';
import type {ServiceContext} from './ServiceContext';
import {deleteStoredImages} from './storedImages';

/** Returns null if the note is deleted. */
export async function loadNote(
  {database}: ServiceContext,
  noteId: string,
): Promise<NoteWithSubject | null> {
  const note = await selectNote(database, noteId);
  const subject = note && (await selectSubject(database, note.subjectId));
  return note && subject && {note, subject};
}

/** Returns every subject in list order, each with its notes from the last updated. */
export async function loadNotesBySubject({
  database,
}: ServiceContext): Promise<{subject: Subject; notes: Note[]}[]> {
  const subjects = await selectSubjects(database);
  const notes = await selectNotes(database);
  return subjects.map(subject => ({
    subject,
    notes: notes.filter(note => note.subjectId === subject.id),
  }));
}

/** Returns the id of the new note. */
export async function createNote(
  {database, clock}: ServiceContext,
  subjectId: string,
  title: string,
): Promise<string> {
  const validTitle = parseInput(noteTitleSchema, title);
  return database.runTransaction(async transaction => {
    const id = await generateId(transaction);
    const time = clock.getTime();
    await insertNote(transaction, {
      id,
      subjectId,
      title: validTitle,
      createdAt: time,
      updatedAt: time,
    });
    return id;
  });
}

/** Applies `changes` to a note inside `transaction`. Throws a `UserError` if it is deleted. */
export async function changeNote(
  transaction: SqlExecutor,
  noteId: string,
  changes: Partial<Pick<Note, 'subjectId' | 'title'>> & Pick<Note, 'updatedAt'>,
): Promise<void> {
  const note = await selectNote(transaction, noteId);
  if (note === null) {
    throw new UserError('This note has been deleted.');
  }
  await updateNote(transaction, {...note, ...changes});
}

export async function renameNote(
  {database, clock}: ServiceContext,
  noteId: string,
  title: string,
): Promise<void> {
  const validTitle = parseInput(noteTitleSchema, title);
  await database.runTransaction(transaction =>
    changeNote(transaction, noteId, {title: validTitle, updatedAt: clock.getTime()}),
  );
}

export function moveNote(
  {database, clock}: ServiceContext,
  noteId: string,
  subjectId: string,
): Promise<void> {
  return database.runTransaction(transaction =>
    changeNote(transaction, noteId, {subjectId, updatedAt: clock.getTime()}),
  );
}

/** Deletes the note with its questions and image files. Attempts remain. */
export async function deleteNote(context: ServiceContext, noteId: string): Promise<void> {
  const imageUris = await context.database.runTransaction(async transaction => {
    const uris = await selectImageUris(transaction, {kind: 'note', noteId});
    await deleteNoteRow(transaction, noteId);
    return uris;
  });
  await deleteStoredImages(context, imageUris);
}
