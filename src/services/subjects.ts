import {generateId} from '../database/generateId';
import {selectImageUris} from '../database/questionRepository';
import {
  deleteSubjectRow,
  insertSubject,
  selectNextSortIndex,
  selectSubjectSummaries,
  updateSortIndexes,
  updateSubjectFields,
} from '../database/subjectRepository';
import {parseInput, subjectFieldsSchema} from '../domain/inputSchemas';
import type {SubjectFields, SubjectSummary} from '../types/library';
import type {ServiceContext} from './ServiceContext';
import {deleteStoredImages} from './storedImages';

export function loadSubjects({database}: ServiceContext): Promise<SubjectSummary[]> {
  return selectSubjectSummaries(database);
}

/** Appends a subject to the list and returns its id. */
export async function createSubject(
  {database, clock}: ServiceContext,
  fields: SubjectFields,
): Promise<string> {
  const validFields = parseInput(subjectFieldsSchema, fields);
  return database.runTransaction(async transaction => {
    const id = await generateId(transaction);
    const sortIndex = await selectNextSortIndex(transaction);
    const time = clock.getTime();
    await insertSubject(transaction, {
      ...validFields,
      id,
      sortIndex,
      createdAt: time,
      updatedAt: time,
    });
    return id;
  });
}

export async function updateSubject(
  {database, clock}: ServiceContext,
  subjectId: string,
  fields: SubjectFields,
): Promise<void> {
  const validFields = parseInput(subjectFieldsSchema, fields);
  await database.runTransaction(transaction =>
    updateSubjectFields(transaction, subjectId, validFields, clock.getTime()),
  );
}

export function reorderSubjects(
  {database}: ServiceContext,
  orderedSubjectIds: readonly string[],
): Promise<void> {
  return database.runTransaction(transaction => updateSortIndexes(transaction, orderedSubjectIds));
}

/** Deletes the subject with its notes, questions and image files. Attempts remain. */
export async function deleteSubject(context: ServiceContext, subjectId: string): Promise<void> {
  const imageUris = await context.database.runTransaction(async transaction => {
    const uris = await selectImageUris(transaction, {kind: 'subject', subjectId});
    await deleteSubjectRow(transaction, subjectId);
    return uris;
  });
  await deleteStoredImages(context, imageUris);
}
