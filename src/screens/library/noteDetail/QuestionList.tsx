import {memo, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {MasteryProgress} from '../../../components/MasteryProgress';
import {useContentStyle} from '../../../components/ScrollBody';
import {Text} from '../../../components/Text';
import {isMastered, MASTERY_DIVIDER_MESSAGE} from '../../../domain/mastery';
import {SPACING} from '../../../theme/tokens';
import type {QuestionSummary} from '../../../types/library';
import {QuestionCard} from '../shared/QuestionCard';
import {THUMBNAIL_LIST_PROPS} from '../shared/thumbnailListProps';

interface QuestionHandlers {
  onOpen(questionId: string): void;
  onToggle(questionId: string): void;
}

interface QuestionListProps extends QuestionHandlers {
  /** In study order. */
  questions: QuestionSummary[];
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
}

export function QuestionList({
  questions,
  selectedIds,
  ...handlers
}: QuestionListProps): ReactElement {
  const contentStyle = useContentStyle('footer');
  const dividerIndex = questions.findIndex(isMastered);
  return (
    <FlatList
      {...THUMBNAIL_LIST_PROPS}
      testID="question-list"
      data={questions}
      contentContainerStyle={contentStyle}
      renderItem={({item, index}) => (
        <>
          {index === dividerIndex && <MasteryDivider />}
          <QuestionItem
            question={item}
            position={index + 1}
            isSelected={selectedIds?.has(item.id)}
            {...handlers}
          />
        </>
      )}
    />
  );
}

interface QuestionItemProps extends QuestionHandlers {
  question: QuestionSummary;
  position: number;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
}

const QuestionItem = memo(function QuestionItem({
  question,
  position,
  isSelected,
  onOpen,
  onToggle,
}: QuestionItemProps) {
  const isSelecting = isSelected !== undefined;
  const status = formatStatus(question);
  return (
    <QuestionCard
      aria-label={`Question ${position}, ${question.correctCount} correct, ${status}`}
      aria-selected={isSelected}
      thumbnailUri={question.thumbnailUri}
      isHighlighted={isSelected}
      onPress={() => (isSelecting ? onToggle : onOpen)(question.id)}
      onLongPress={() => onToggle(question.id)}
    >
      <MasteryProgress correctCount={question.correctCount} />
      {isSelecting ? (
        <View style={styles.checkMark}>
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            color={isSelected ? 'primary' : 'outline'}
          />
        </View>
      ) : (
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
          style={styles.status}
        >
          {status}
        </Text>
      )}
    </QuestionCard>
  );
});

function formatStatus(question: QuestionSummary): string {
  if (isMastered(question)) {
    return 'Mastered';
  }
  if (question.wrongCount > 0) {
    return question.wrongCount === 1 ? 'Missed once' : `Missed ${question.wrongCount}×`;
  }
  return question.lastStudiedAt === null ? 'New' : 'No misses';
}

function MasteryDivider(): ReactElement {
  return (
    <View style={styles.divider}>
      <Icon name="verified" color="success" />
      <Text variant="chip" color="success" style={styles.dividerMessage}>
        {MASTERY_DIVIDER_MESSAGE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {flexGrow: 1, flexBasis: 60, textAlign: 'right'},
  checkMark: {marginLeft: 'auto'},
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  dividerMessage: {flex: 1},
});
