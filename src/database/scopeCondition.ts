import type {SqlValue} from '../platform/Database';
import type {QuestionScope} from '../types/entities';

/** The right side of `IN` for one parameter that holds a JSON array, of any length. */
export const JSON_LIST_SQL = '(SELECT value FROM json_each(?))';

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Returns the condition on the `questions` table for `scope`. It includes soft-deleted rows. */
export function getScopeCondition(scope: QuestionScope): SqlCondition {
  switch (scope.kind) {
    case 'all':
      return {sql: 'TRUE', parameters: []};
    case 'subject':
      return {
        sql: 'noteId IN (SELECT id FROM notes WHERE subjectId = ?)',
        parameters: [scope.subjectId],
      };
    case 'note':
      return {sql: 'noteId = ?', parameters: [scope.noteId]};
    case 'selection':
      return {sql: `id IN ${JSON_LIST_SQL}`, parameters: [JSON.stringify(scope.questionIds)]};
  }
}
