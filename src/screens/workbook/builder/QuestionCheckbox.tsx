import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Card} from '../../../components/Card';
import {CorrectCountBadge} from '../../../components/MasteryProgress';
import {QuestionThumbnail} from '../../../components/QuestionThumbnail';
import {Touchable} from '../../../components/Touchable';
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
  isChecked: boolean;
  onChange(ids: string[], isChecked: boolean): void;
}

export const QuestionCheckbox = memo(function QuestionCheckbox({
  id,
  position,
  thumbnailUri,
  correctCount,
  isChecked,
  onChange,
}: QuestionCheckboxProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <Touchable
      role="checkbox"
      aria-label={`Question ${position}, ${correctCount} correct`}
      aria-checked={isChecked}
      onPress={() => onChange([id], !isChecked)}
    >
      <Card padding={0}>
        <View style={styles.row}>
          <CheckboxIcon isChecked={isChecked} />
          <View style={[styles.content, !isStacked && styles.singleRowContent]}>
            <QuestionThumbnail
              uri={thumbnailUri}
              style={[styles.thumbnail, isStacked ? styles.fullWidth : styles.flexible]}
            />
            <CorrectCountBadge correctCount={correctCount} />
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
  content: {flex: 1, alignItems: 'flex-start', gap: SPACING.sm},
  singleRowContent: {flexDirection: 'row', alignItems: 'center'},
  thumbnail: {borderRadius: SPACING.sm},
  fullWidth: {alignSelf: 'stretch'},
  flexible: {flex: 1},
});
