import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Card} from '../../../components/Card';
import {CorrectCountBadge} from '../../../components/MasteryProgress';
import {QuestionThumbnail} from '../../../components/QuestionThumbnail';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatQuestionNumber} from '../../../domain/workbook/workbook';
import {SPACING} from '../../../theme/tokens';
import {CheckboxIcon} from './CheckboxIcon';

/** In a narrower window, relative to the text size, the badge moves below the thumbnail. */
const MIN_SINGLE_ROW_WIDTH = 360;

interface QuestionCheckboxProps {
  id: string;
  /** One-based, among the listed questions. */
  position: number;
  thumbnailUri: string;
  correctCount: number;
  /** The question's number in the workbook; undefined while it is unchecked. */
  printedNumber: number | undefined;
  onChange(ids: string[], isChecked: boolean): void;
}

export const QuestionCheckbox = memo(function QuestionCheckbox({
  id,
  position,
  thumbnailUri,
  correctCount,
  printedNumber,
  onChange,
}: QuestionCheckboxProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const isChecked = printedNumber !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-label={`Question ${position}, ${correctCount} correct`}
      aria-checked={isChecked}
      onPress={() => onChange([id], !isChecked)}
    >
      <Card padding={0}>
        <View style={styles.row}>
          <View style={styles.checkbox}>
            <CheckboxIcon isChecked={isChecked} />
            {isChecked && (
              <Text
                variant="badge"
                color="secondaryText"
                isCentered
                maxFontSizeMultiplier={1.3}
                style={styles.number}
              >
                {formatQuestionNumber(printedNumber)}
              </Text>
            )}
          </View>
          <View style={[styles.content, !isStacked && styles.singleRowContent]}>
            <QuestionThumbnail
              uri={thumbnailUri}
              style={[styles.thumbnail, isStacked ? styles.fullWidth : styles.flexible]}
            />
            <View style={!isStacked && styles.badgeColumn}>
              <CorrectCountBadge correctCount={correctCount} />
            </View>
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  checkbox: {alignItems: 'center'},
  // Below the 24-point icon. Yoga would resolve a percentage against the height of the row.
  number: {position: 'absolute', top: 24, width: 40},
  badgeColumn: {minWidth: 74, alignItems: 'flex-end'},
  content: {flex: 1, alignItems: 'flex-start', gap: SPACING.sm},
  singleRowContent: {flexDirection: 'row', alignItems: 'center'},
  thumbnail: {borderRadius: SPACING.sm, overflow: 'hidden'},
  fullWidth: {alignSelf: 'stretch'},
  flexible: {flex: 1},
});
