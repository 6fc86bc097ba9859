import {formatOptionName} from '../../domain/choiceOptions';
import type {QuestionWithOptions} from '../../types/library';
import type {LabeledAnswer} from './ResultPanel';

export function describeCorrectAnswer({shortAnswer, options}: QuestionWithOptions): LabeledAnswer {
  const correctOption = options.find(option => option.isCorrect);
  return {
    label: 'Correct answer',
    text: correctOption ? formatOptionName(correctOption) : (shortAnswer ?? ''),
  };
}
