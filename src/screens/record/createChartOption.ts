import type {BarSeriesOption} from 'echarts/charts';
import type {GridComponentOption} from 'echarts/components';
import type {ComposeOption} from 'echarts/core';

import {getSolvedCount} from '../../domain/attemptCounts';
import type {PeriodUnit} from '../../domain/calendarPeriods';
import {parseDay} from '../../domain/days';
import {TYPOGRAPHY, type Colors} from '../../theme/tokens';
import type {DayTotal} from '../../types/studyRecord';

export type ChartOption = ComposeOption<BarSeriesOption | GridComponentOption>;

const BAR_STYLES = {
  week: {width: 22, radius: 6},
  month: {width: '64%', radius: 2},
};

// A week's bars span the full width, so that each stands under its date in the strip.
const GRIDS = {
  week: {left: 0, right: 0, top: 22, bottom: 1},
  month: {left: 34, right: 8, top: 12, bottom: 22},
};

/** A week prints each total above its bar; a month has too many bars, and gets axes instead. */
export function createChartOption(
  totals: DayTotal[],
  unit: PeriodUnit,
  colors: Colors,
): ChartOption {
  const isWeek = unit === 'week';
  const {width, radius} = BAR_STYLES[unit];
  const textStyle = {
    color: colors.secondaryText,
    fontFamily: TYPOGRAPHY.caption.fontFamily,
    fontSize: 12,
  };

  function createSeries(countKey: 'correctCount' | 'missedCount', color: string): BarSeriesOption {
    return {
      type: 'bar',
      stack: 'solved',
      barWidth: width,
      color,
      silent: true,
      data: totals.map(total => {
        const topKey = total.missedCount > 0 ? 'missedCount' : 'correctCount';
        const isTopSegment = countKey === topKey && total[countKey] > 0;
        return {
          value: total[countKey],
          itemStyle: {borderRadius: isTopSegment ? [radius, radius, 0, 0] : 0},
          label: {
            ...textStyle,
            show: isWeek && isTopSegment,
            position: 'top',
            formatter: String(getSolvedCount(total)),
          },
        };
      }),
    };
  }

  return {
    animation: false,
    grid: {...GRIDS[unit], outerBoundsMode: 'none'},
    xAxis: {
      type: 'category',
      data: totals.map(({day}) => parseDay(day).getDate()),
      axisLine: {lineStyle: {color: colors.border}},
      axisTick: {show: false},
      axisLabel: {...textStyle, show: !isWeek, interval: 6},
    },
    yAxis: {
      type: 'value',
      show: !isWeek,
      max: isWeek ? Math.max(1, ...totals.map(getSolvedCount)) : undefined,
      minInterval: 1,
      splitNumber: 2,
      axisLabel: textStyle,
      splitLine: {lineStyle: {color: colors.border}},
    },
    series: [
      createSeries('correctCount', colors.primary),
      createSeries('missedCount', colors.primaryMuted),
    ],
  };
}
