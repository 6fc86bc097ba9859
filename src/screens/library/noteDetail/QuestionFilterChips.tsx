import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Chip} from '../../../components/Chip';
import {isMastered} from '../../../domain/mastery';
import {SPACING} from '../../../theme/tokens';
import type {QuestionSummary} from '../../../types/library';

const FILTERS = [
  {value: 'all', label: 'All'},
  {value: 'toReview', label: 'To review'},
  {value: 'mastered', label: 'Mastered'},
] as const;

export type QuestionFilter = (typeof FILTERS)[number]['value'];

export function filterQuestions(
  questions: readonly QuestionSummary[],
  filter: QuestionFilter,
): QuestionSummary[] {
  return questions.filter(
    question => filter === 'all' || isMastered(question) === (filter === 'mastered'),
  );
}

interface QuestionFilterChipsProps {
  questions: readonly QuestionSummary[];
  filter: QuestionFilter;
  onChange(filter: QuestionFilter): void;
}

export function QuestionFilterChips({
  questions,
  filter,
  onChange,
}: QuestionFilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map(({value, label}) => (
        <Chip
          key={value}
          role="radio"
          label={`${label} ${filterQuestions(questions, value).length}`}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, marginTop: -SPACING.xs, marginBottom: 6},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
