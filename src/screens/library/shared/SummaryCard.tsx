import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {SubjectIcon} from '../../../components/SubjectIcon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {SUBJECT_COLORS} from '../../../theme/subjectStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {SPACING} from '../../../theme/tokens';
import type {Subject} from '../../../types/entities';
import type {QuestionCounts} from '../../../types/library';

interface SummaryCardProps {
  subject: Subject;
  /** Replaces the subject's icon. */
  icon?: IconName;
  title: string;
  captions: string[];
  /** Shown as a progress bar. */
  counts?: QuestionCounts;
  trailing?: ReactNode;
  /** What `trailing` says, for the accessible name. */
  trailingLabel?: string;
  onPress(): void;
  onLongPress?(): void;
}

/** The card of a subject or a note in a list. */
export function SummaryCard({
  subject,
  icon,
  title,
  captions,
  counts,
  trailing,
  trailingLabel,
  ...pressHandlers
}: SummaryCardProps): ReactElement {
  const color = SUBJECT_COLORS[subject.colorKey][useTheme().scheme];
  const label = [title, ...captions, trailingLabel].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} {...pressHandlers}>
      <Card gap={SPACING.md}>
        <View style={styles.row}>
          <SubjectIcon subject={subject} icon={icon} />
          <View style={styles.texts}>
            <Text variant="cardTitle" numberOfLines={3}>
              {title}
            </Text>
            {captions.map(caption => (
              <Text key={caption} variant="caption" color="secondaryText">
                {caption}
              </Text>
            ))}
          </View>
          {trailing}
        </View>
        {counts && counts.questionCount > 0 && (
          <ProgressBar
            label="Mastered"
            fraction={counts.masteredCount / counts.questionCount}
            color={color}
          />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
});
