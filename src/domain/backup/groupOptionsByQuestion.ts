import type {BackupOption} from './backupSchema';

/** Maps each `questionId` to its options, ordered by `index`. */
export function groupOptionsByQuestion(
  options: readonly BackupOption[],
): Map<string, BackupOption[]> {
  const groups = new Map<string, BackupOption[]>();
  for (const option of [...options].sort((first, second) => first.index - second.index)) {
    groups.set(option.questionId, [...(groups.get(option.questionId) ?? []), option]);
  }
  return groups;
}
