import {SvgChart, SVGRenderer} from '@wuba/react-native-echarts';
import {BarChart} from 'echarts/charts';
import {GridComponent} from 'echarts/components';
import {init as initChart, use as registerChartModules} from 'echarts/core';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {formatAttemptCounts, getSolvedCount, sumAttemptCounts} from '../../domain/attemptCounts';
import type {PeriodUnit} from '../../domain/calendarPeriods';
import {useTheme} from '../../theme/ThemeProvider';
import {RADIUS, SPACING} from '../../theme/tokens';
import type {DayTotal} from '../../types/studyRecord';
import {createChartOption} from './createChartOption';

registerChartModules([SVGRenderer, BarChart, GridComponent]);

const CHART_HEIGHT = 136;

interface SolveChartProps {
  unit: PeriodUnit;
  /** One total for each day of the period. */
  totals: DayTotal[];
  onOpenDay(total: DayTotal): void;
}

/** Daily solve counts as bars, split into correct and missed. */
export function SolveChart({unit, totals, onOpenDay}: SolveChartProps): ReactElement {
  const {colors} = useTheme();
  const chartRef = useRef(null);
  const [width, setWidth] = useState(0);
  const counts = sumAttemptCounts(totals);
  const isEmpty = getSolvedCount(counts) === 0;

  useEffect(() => {
    if (width === 0 || isEmpty) {
      return undefined;
    }
    const chart = initChart(chartRef.current, null, {renderer: 'svg', width, height: CHART_HEIGHT});
    chart.setOption(createChartOption(totals, unit, colors));
    return () => chart.dispose();
  }, [colors, isEmpty, totals, unit, width]);

  return (
    <View accessible role="img" aria-label={`Solved this ${unit}: ${formatAttemptCounts(counts)}`}>
      <View
        testID="solve-chart"
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {isEmpty ? (
          <Text variant="caption" color="secondaryText" isCentered>
            Nothing solved this {unit}
          </Text>
        ) : (
          <SvgChart ref={chartRef} handleGesture={false} />
        )}
        {unit === 'week' && (
          <View aria-hidden style={styles.columns}>
            {totals.map(total => (
              <Pressable
                key={total.day}
                focusable={false}
                disabled={getSolvedCount(total) === 0}
                onPress={() => onOpenDay(total)}
                style={styles.column}
              />
            ))}
          </View>
        )}
      </View>
      <View style={[styles.legend, isEmpty && styles.invisible]}>
        <LegendEntry color={colors.primary} label={`${counts.correctCount} correct`} />
        <LegendEntry color={colors.primaryMuted} label={`${counts.missedCount} missed`} />
      </View>
    </View>
  );
}

function LegendEntry({color, label}: {color: string; label: string}): ReactElement {
  return (
    <View style={styles.legendEntry}>
      <View style={[styles.legendDot, {backgroundColor: color}]} />
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: CHART_HEIGHT, justifyContent: 'center'},
  columns: {position: 'absolute', inset: 0, flexDirection: 'row'},
  column: {flex: 1},
  legend: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg, paddingTop: SPACING.md},
  invisible: {opacity: 0},
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: 6},
  legendDot: {width: 10, height: 10, borderRadius: RADIUS.pill},
});
