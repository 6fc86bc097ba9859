import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Badge} from '../../../components/Badge';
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

/** In a narrower window, or with larger text, the badge moves down beside the progress bar. */
const MIN_WIDTH_FOR_TITLE_BADGE = 375;

interface SummaryCardProps {
  subject: Subject;
  /** Replaces the subject's icon. */
  icon?: IconName;
  title: string;
  captions: string[];
  /** Shown as a progress bar. */
  counts?: QuestionCounts;
  badge?: ComponentProps<typeof Badge>;
  /** Keeps the text clear of a button that the caller lays over the right edge. */
  hasMenuButton?: boolean;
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
  badge,
  hasMenuButton = false,
  ...pressHandlers
}: SummaryCardProps): ReactElement {
  const color = SUBJECT_COLORS[subject.colorKey][useTheme().scheme];
  const label = [title, ...captions, badge?.label].filter(Boolean).join(', ');
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TITLE_BADGE;
  return (
    <Touchable aria-label={label} {...pressHandlers}>
      <Card gap={SPACING.md}>
        <View style={styles.row}>
          <SubjectIcon subject={subject} icon={icon} />
          <View style={[styles.fill, hasMenuButton && styles.besideMenuButton]}>
            <Text variant="cardTitle">{title}</Text>
            {captions.map(caption => (
              <Text key={caption} variant="caption" color="secondaryText">
                {caption}
              </Text>
            ))}
          </View>
          {badge && !isNarrow && <Badge {...badge} />}
        </View>
        {counts && counts.questionCount > 0 && (
          <View style={styles.row}>
            <View style={styles.fill}>
              <ProgressBar
                label="Mastered"
                fraction={counts.masteredCount / counts.questionCount}
                color={color}
              />
            </View>
            {badge && isNarrow && <Badge {...badge} />}
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  besideMenuButton: {marginRight: SPACING.xl},
});
