import {formatOptionName} from '../../domain/choiceOptions';
import type {QuestionWithOptions} from '../../types/library';
import type {LabeledAnswer} from './ResultPanel';

/** The correct answer comes first, where a long typed answer cannot push it out of view. */
export function listShortAnswers(question: QuestionWithOptions, typedAnswer = ''): LabeledAnswer[] {
  return [
    {label: 'Correct answer', text: question.shortAnswer ?? ''},
    {label: 'Your answer', text: typedAnswer.trim()},
  ].filter(({text}) => text !== '');
}

export function describeCorrectOption({options}: QuestionWithOptions): string {
  const names = options.filter(option => option.isCorrect).map(formatOptionName);
  return `Correct answer: ${names.join()}`;
}
