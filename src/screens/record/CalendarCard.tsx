import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLiveQuery} from '../../context/useLiveQuery';
import {
  formatPeriodTitle,
  getAdjacentPeriodDay,
  getPeriodRange,
  listDays,
  type PeriodUnit,
} from '../../domain/calendarPeriods';
import {describeError} from '../../domain/UserError';
import {listDayTotals} from '../../services/studyRecord';
import {SPACING, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import type {Day} from '../../types/entities';
import type {DayRange, DayTotal} from '../../types/studyRecord';
import {DayGrid} from './DayGrid';
import {SolveChart} from './SolveChart';

const SWIPE_DISTANCE = 32;

interface CalendarCardProps {
  today: Day;
  /** Paging stops at the periods that contain these days. */
  bounds: DayRange;
  onOpenDay(total: DayTotal): void;
}

/** One week or one month of study dates, above the bars of the same days. */
export function CalendarCard({today, bounds, onOpenDay}: CalendarCardProps): ReactElement {
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [pagedDay, setPagedDay] = useState<Day | null>(null);
  const anchorDay = pagedDay ?? today;
  const range = useMemo(() => getPeriodRange(anchorDay, unit), [anchorDay, unit]);
  const {data: studiedTotals, error} = useLiveQuery(listDayTotals, range);
  const totals = useMemo(
    () =>
      listDays(range).map(
        day =>
          studiedTotals?.find(total => total.day === day) ?? {day, correctCount: 0, missedCount: 0},
      ),
    [range, studiedTotals],
  );

  const previousDay = getAdjacentPeriodDay(anchorDay, unit, -1, bounds);
  const nextDay = getAdjacentPeriodDay(anchorDay, unit, 1, bounds);
  const otherUnit = unit === 'week' ? 'month' : 'week';
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({translationX}) => setPagedDay((translationX > 0 ? previousDay : nextDay) ?? pagedDay));

  return (
    <Card padding={SPACING.xs}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${formatPeriodTitle(range)}, show ${otherUnit}`}
          aria-expanded={unit === 'month'}
          onPress={() => setUnit(otherUnit)}
          style={styles.title}
        >
          <Text variant="cardTitle" maxFontSizeMultiplier={1.3} style={styles.titleText}>
            {formatPeriodTitle(range)}
          </Text>
          <Icon name={unit === 'week' ? 'expand-more' : 'expand-less'} color="primary" />
        </Touchable>
        <IconButton
          icon="chevron-left"
          label={`Previous ${unit}`}
          color="primary"
          disabled={previousDay === null}
          onPress={() => setPagedDay(previousDay)}
        />
        <IconButton
          icon="chevron-right"
          label={`Next ${unit}`}
          color="primary"
          disabled={nextDay === null}
          onPress={() => setPagedDay(nextDay)}
        />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.body}>
          <DayGrid
            unit={unit}
            firstDay={range.firstDay}
            totals={totals}
            today={today}
            onOpenDay={onOpenDay}
          />
          {error === null ? (
            <SolveChart unit={unit} totals={totals} onOpenDay={onOpenDay} />
          ) : (
            <Text role="alert" variant="caption" color="error" isCentered>
              {describeError(error)}
            </Text>
          )}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row'},
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.md,
  },
  titleText: {flexShrink: 1},
  body: {gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md},
});
