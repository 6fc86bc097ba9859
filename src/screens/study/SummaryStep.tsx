import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {StatisticRow} from '../../components/StatisticRow';
import {Text} from '../../components/Text';
import {useLiveQuery} from '../../context/useLiveQuery';
import {formatCount} from '../../domain/formatCount';
import type {StudySummary} from '../../domain/studySession';
import {loadStreak} from '../../services/studyRecord';
import {SPACING} from '../../theme/tokens';

interface SummaryStepProps {
  title: string;
  summary: StudySummary;
  onRetryMissed(): void;
  onExit(): void;
}

function describeSummary({correctCount, missedIds}: StudySummary) {
  const answeredCount = correctCount + missedIds.length;
  if (answeredCount === 0) {
    return {
      icon: 'flag',
      tone: 'primary',
      title: 'Study finished',
      message: 'You didn’t answer any questions this time.',
    } as const;
  }
  if (missedIds.length === 0) {
    return {
      icon: 'emoji-events',
      tone: 'success',
      title: 'All correct',
      message: `You answered ${formatCount(answeredCount, 'question')} without a miss.`,
    } as const;
  }
  return {
    icon: 'flag',
    tone: 'primary',
    title: 'Study finished',
    message: `You got ${correctCount} of ${answeredCount}. Try the rest again.`,
  } as const;
}

export function SummaryStep({
  title,
  summary,
  onRetryMissed,
  onExit,
}: SummaryStepProps): ReactElement {
  const {data: streak = 0} = useLiveQuery(loadStreak);
  const missedCount = summary.missedIds.length;

  return (
    <Screen
      header={<Header title={title} exitKind="close" />}
      footer={
        <BottomBar>
          <ButtonRow>
            <Button variant={missedCount > 0 ? 'tonal' : 'filled'} title="Done" onPress={onExit} />
            {missedCount > 0 && (
              <Button icon="replay" title="Retry missed" onPress={onRetryMissed} />
            )}
          </ButtonRow>
        </BottomBar>
      }
    >
      <EmptyState {...describeSummary(summary)}>
        <Card style={styles.card}>
          <StatisticRow
            isCentered
            statistics={[
              {value: summary.correctCount, label: 'Correct', color: 'success'},
              {value: missedCount, label: 'Missed', color: missedCount > 0 ? 'error' : 'text'},
              {value: summary.newlyMasteredCount, label: 'Newly mastered', color: 'primary'},
            ]}
          />
        </Card>
        {streak > 1 && (
          <View style={styles.streak}>
            <Icon name="local-fire-department" size={20} color="primary" />
            <Text variant="section" color="primary">
              {streak}-day streak
            </Text>
          </View>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {alignSelf: 'stretch'},
  streak: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
