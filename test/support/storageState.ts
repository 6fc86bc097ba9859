import {loadQuestions, loadScopeQuestions} from '../../src/services/questions';
import type {QuestionWithOptions} from '../../src/types/library';
import type {TestContext} from './createTestContext';

export async function countRows({database}: TestContext, table: string): Promise<number> {
  return (await database.execute(`SELECT 1 FROM ${table}`)).length;
}

/** Returns the sorted paths, relative to the data directory, of the stored image files. */
export function listImageFiles({fileStorage}: TestContext): string[] {
  return fileStorage
    .listFilePaths(`${fileStorage.dataDirectory}/images`)
    .map(path => path.slice(fileStorage.dataDirectory.length + 1));
}

/** Counts everything that is stored for questions, except attempts. */
export async function countQuestionData(context: TestContext): Promise<Record<string, number>> {
  return {
    questions: await countRows(context, 'questions'),
    options: await countRows(context, 'choiceOptions'),
    searchKeys: await countRows(context, 'searchKeys'),
    undoEntries: await countRows(context, 'undoEntries'),
    files: listImageFiles(context).length,
  };
}

export const NO_QUESTION_DATA = {questions: 0, options: 0, searchKeys: 0, undoEntries: 0, files: 0};

export async function loadSavedQuestions(context: TestContext): Promise<QuestionWithOptions[]> {
  const summaries = await loadScopeQuestions(context, {kind: 'all'});
  return loadQuestions(
    context,
    summaries.map(summary => summary.id),
  );
}
