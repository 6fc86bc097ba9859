import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useLiveQuery} from '../../../context/useLiveQuery';
import {formatReviewMessage} from '../../../domain/formatCount';
import {getReviewCount} from '../../../domain/questionCounts';
import {loadStreak} from '../../../services/studyRecord';
import {createStyleHook} from '../../../theme/createStyleHook';
import {useTheme} from '../../../theme/ThemeProvider';
import {RADIUS, SPACING} from '../../../theme/tokens';
import type {QuestionCounts} from '../../../types/library';

// The dark scheme's primary color is too bright for an area of this size.
const APPEARANCES = {
  light: {background: 'primary', foreground: 'onPrimary', buttonVariant: 'inverse'},
  dark: {background: 'primaryContainer', foreground: 'text', buttonVariant: 'filled'},
} as const;

interface TodayCardProps {
  /** Of the whole library. */
  counts: QuestionCounts;
  onStudy(): void;
}

export function TodayCard({counts, onStudy}: TodayCardProps): ReactElement {
  const styles = useStyles();
  const {foreground, buttonVariant} = APPEARANCES[useTheme().scheme];
  const {data: streakDayCount = 0} = useLiveQuery(loadStreak);
  const reviewCount = getReviewCount(counts);

  if (counts.questionCount === 0) {
    return (
      <View style={[styles.card, styles.hintCard]}>
        <Icon name="add-a-photo" color="primary" />
        <View style={styles.hintTexts}>
          <Text variant="cardTitle">Add your first question</Text>
          <Text variant="caption" color="secondaryText">
            Open a subject, add a note, then photograph a question you missed.
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <Text variant="chip" color={foreground}>
          Today
        </Text>
        <Text
          role="heading"
          variant="headline"
          color={foreground}
          maxFontSizeMultiplier={1.5}
          style={styles.headline}
        >
          {reviewCount > 0 ? formatReviewMessage(reviewCount) : 'Every question is mastered'}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button variant={buttonVariant} icon="play-arrow" title="Study all" onPress={onStudy} />
        {streakDayCount > 0 && (
          <View style={styles.streak}>
            <Icon name="local-fire-department" size={18} color={foreground} />
            <Text variant="chip" color={foreground}>
              {streakDayCount}-day streak
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, scheme}) => ({
  card: {
    gap: SPACING.lg,
    padding: 20,
    borderRadius: RADIUS.card,
    backgroundColor: colors[APPEARANCES[scheme].background],
  },
  hintCard: {flexDirection: 'row', alignItems: 'center', backgroundColor: colors.primaryContainer},
  hintTexts: {flex: 1, gap: 2},
  texts: {gap: 2},
  headline: {fontSize: 21, letterSpacing: -0.3},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  streak: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
}));
