import {formatCount} from './formatCount';

interface ContentCounts {
  noteCount?: number;
  questionCount: number;
}

/** Returns, for example, "Delete Biology with its 3 notes and 31 questions?". */
export function formatDeletionPrompt(
  name: string,
  {noteCount = 0, questionCount}: ContentCounts,
): string {
  const contents = [
    noteCount > 0 && formatCount(noteCount, 'note'),
    questionCount > 0 && formatCount(questionCount, 'question'),
  ].filter(Boolean);
  return contents.length > 0
    ? `Delete ${name} with its ${contents.join(' and ')}?`
    : `Delete ${name}?`;
}
