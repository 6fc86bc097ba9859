import type {QuestionType} from '../types/entities';
import type {NormalizedRect} from '../types/geometry';
import type {QuestionAnswer, QuestionWithOptions} from '../types/library';
import {getValidationMessage, MAX_OPTION_COUNT, questionAnswerSchema} from './inputSchemas';

export interface OptionDraft {
  /** Unique within the draft, and stable when other options are removed. */
  key: number;
  label: string;
  /** Null when the image changed and the box must be placed again. */
  rect: NormalizedRect | null;
  isCorrect: boolean;
  /** Recognition never replaces a `typed` label. */
  labelSource: 'pending' | 'recognized' | 'typed';
}

/** Holds the input of both types, so that switching the type loses nothing. */
export interface AnswerDraft {
  type: QuestionType;
  shortAnswer: string;
  options: OptionDraft[];
}

export const EMPTY_ANSWER_DRAFT: AnswerDraft = {type: 'short', shortAnswer: '', options: []};

export function createAnswerDraft({type, shortAnswer, options}: QuestionWithOptions): AnswerDraft {
  return {
    type,
    shortAnswer: shortAnswer ?? '',
    options: options.map(({index, label, rect, isCorrect}) => ({
      key: index,
      label,
      rect,
      isCorrect,
      labelSource: 'typed',
    })),
  };
}

function updateOption(
  draft: AnswerDraft,
  key: number,
  getChanges: (option: OptionDraft) => Partial<OptionDraft>,
): AnswerDraft {
  const options = draft.options.map(option =>
    option.key === key ? {...option, ...getChanges(option)} : option,
  );
  return {...draft, options};
}

/** Moves the box of option `key`, and requests recognition unless its label holds typed text. */
export function placeOption(draft: AnswerDraft, key: number, rect: NormalizedRect): AnswerDraft {
  return updateOption(draft, key, ({label, labelSource}) => ({
    rect,
    labelSource: labelSource === 'typed' && label !== '' ? 'typed' : 'pending',
  }));
}

/** Returns `draft` itself when it has the maximum number of options. */
export function addOption(draft: AnswerDraft, rect: NormalizedRect): AnswerDraft {
  if (draft.options.length >= MAX_OPTION_COUNT) {
    return draft;
  }
  const key = Math.max(-1, ...draft.options.map(option => option.key)) + 1;
  const option: OptionDraft = {key, label: '', rect, isCorrect: false, labelSource: 'pending'};
  return {...draft, options: [...draft.options, option]};
}

/** Gives `rect` to the first option that has no box, or else to a new option. */
export function drawOption(draft: AnswerDraft, rect: NormalizedRect): AnswerDraft {
  const unplacedOption = draft.options.find(option => option.rect === null);
  return unplacedOption ? placeOption(draft, unplacedOption.key, rect) : addOption(draft, rect);
}

export function removeOption(draft: AnswerDraft, key: number): AnswerDraft {
  return {...draft, options: draft.options.filter(option => option.key !== key)};
}

export function markCorrectOption(draft: AnswerDraft, key: number): AnswerDraft {
  const options = draft.options.map(option => ({...option, isCorrect: option.key === key}));
  return {...draft, options};
}

export function typeOptionLabel(draft: AnswerDraft, key: number, label: string): AnswerDraft {
  return updateOption(draft, key, () => ({label, labelSource: 'typed'}));
}

/** Ignores `label` if the option of `rect` was moved, removed or typed into during recognition. */
export function applyRecognizedLabel(
  draft: AnswerDraft,
  rect: NormalizedRect,
  label: string,
): AnswerDraft {
  const option = draft.options.find(
    candidate => candidate.rect === rect && candidate.labelSource === 'pending',
  );
  return option
    ? updateOption(draft, option.key, () => ({label, labelSource: 'recognized'}))
    : draft;
}

/** Returns the boxes whose labels await recognition. */
export function listPendingRects({options}: AnswerDraft): NormalizedRect[] {
  return options.flatMap(({rect, labelSource}) => (rect && labelSource === 'pending' ? rect : []));
}

export function mapOptionRects(
  draft: AnswerDraft,
  mapRect: (rect: NormalizedRect) => NormalizedRect | null,
): AnswerDraft {
  const options = draft.options.map(option => ({
    ...option,
    rect: option.rect && mapRect(option.rect),
  }));
  return {...draft, options};
}

/** Returns the input of the chosen type. Options without a box are left out. */
export function toQuestionAnswer({type, shortAnswer, options}: AnswerDraft): QuestionAnswer {
  if (type === 'short') {
    return {type, shortAnswer};
  }
  return {
    type,
    options: options.flatMap(({label, rect, isCorrect}) => (rect ? {label, rect, isCorrect} : [])),
  };
}

/** Returns why `draft` cannot be saved, or null if it can. */
export function getAnswerError(draft: AnswerDraft): string | null {
  const unplacedIndex = draft.options.findIndex(option => option.rect === null);
  if (draft.type === 'choice' && unplacedIndex >= 0) {
    return `Drag a box around option ${unplacedIndex + 1} on the image.`;
  }
  return getValidationMessage(questionAnswerSchema, toQuestionAnswer(draft));
}
