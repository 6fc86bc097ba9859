import {useCallback, useState} from 'react';

import {
  filterByCorrectCount,
  FULL_RANGE,
  type CorrectCountRange,
} from '../../../domain/workbook/correctCountRange';
import type {QuestionSummary} from '../../../types/library';

interface QuestionSelection {
  range: CorrectCountRange;
  setRange(range: CorrectCountRange): void;
  visibleQuestions: QuestionSummary[];
  /** The questions that are both visible and checked, in the order of `questions`. */
  selectedIds: string[];
  setChecked(ids: string[], isChecked: boolean): void;
}

/** Every question starts checked, and keeps its check while the filter hides it. */
export function useQuestionSelection(questions: readonly QuestionSummary[]): QuestionSelection {
  const [range, setRange] = useState(FULL_RANGE);
  const [uncheckedIds, setUncheckedIds] = useState<ReadonlySet<string>>(new Set());

  const setChecked = useCallback((ids: string[], isChecked: boolean) => {
    setUncheckedIds(previousIds => {
      const nextIds = new Set(previousIds);
      ids.forEach(id => (isChecked ? nextIds.delete(id) : nextIds.add(id)));
      return nextIds;
    });
  }, []);

  const visibleQuestions = filterByCorrectCount(questions, range);
  const selectedIds = visibleQuestions.map(({id}) => id).filter(id => !uncheckedIds.has(id));
  return {range, setRange, visibleQuestions, selectedIds, setChecked};
}
