import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {formatOptionName} from '../../../domain/choiceOptions';
import {SPACING} from '../../../theme/tokens';
import type {ChoiceOption} from '../../../types/entities';
import type {QuestionWithOptions} from '../../../types/library';

interface AnswerCardProps {
  question: QuestionWithOptions;
  isShown: boolean;
  onToggle(): void;
}

export function AnswerCard({question, isShown, onToggle}: AnswerCardProps): ReactElement {
  if (!isShown) {
    return <Button icon="visibility" title="Show answer" onPress={onToggle} />;
  }
  return (
    <Card gap={SPACING.sm}>
      <View style={styles.row}>
        <Text role="heading" variant="section" color="secondaryText" style={styles.fill}>
          Answer
        </Text>
        <IconButton
          icon="visibility-off"
          label="Hide answer"
          color="secondaryText"
          onPress={onToggle}
          style={styles.hideButton}
        />
      </View>
      {question.type === 'short' ? (
        <Text selectable variant="header" color="success">
          {question.shortAnswer}
        </Text>
      ) : (
        question.options.map(option => <OptionRow key={option.id} option={option} />)
      )}
    </Card>
  );
}

function OptionRow({option}: {option: ChoiceOption}): ReactElement {
  const name = formatOptionName(option);
  const color = option.isCorrect ? 'success' : 'secondaryText';
  return (
    <View accessible aria-label={option.isCorrect ? `${name}, correct` : name} style={styles.row}>
      <Icon
        name={option.isCorrect ? 'check-circle' : 'radio-button-unchecked'}
        size={20}
        color={option.isCorrect ? 'success' : 'outline'}
      />
      <Text variant={option.isCorrect ? 'label' : 'body'} color={color} style={styles.fill}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  hideButton: {marginVertical: -14, marginRight: -SPACING.md},
});
