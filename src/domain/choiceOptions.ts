import type {ChoiceOption} from '../types/entities';

export function formatOptionNumber({index}: Pick<ChoiceOption, 'index'>): string {
  return `Option ${index + 1}`;
}

/** Returns the option's label, or "Option 2" if the label is blank. */
export function formatOptionName(option: Pick<ChoiceOption, 'index' | 'label'>): string {
  return option.label.trim() || formatOptionNumber(option);
}
