import {format} from 'date-fns/format';
import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';

import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatAttemptCounts, getSolvedCount} from '../../domain/attemptCounts';
import type {PeriodUnit} from '../../domain/calendarPeriods';
import {parseDay} from '../../domain/days';
import {createStyleHook} from '../../theme/createStyleHook';
import {RADIUS, TOUCH_TARGET_SIZE, type ColorName} from '../../theme/tokens';
import type {Day} from '../../types/entities';
import type {DayTotal} from '../../types/studyRecord';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MONDAY = 1;
const CIRCLE_SIZE = 36;

// Calendar reads its theme only when it mounts, so the theme holds nothing that depends on the scheme.
const CALENDAR_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};

interface DayGridProps {
  unit: PeriodUnit;
  firstDay: Day;
  /** One total for each day of the period. */
  totals: DayTotal[];
  today: Day;
  onOpenDay(total: DayTotal): void;
}

// Calendar creates the day cells itself, so the grid's props reach them through a context.
const DayGridContext = createContext<DayGridProps | null>(null);

export function DayGrid(props: DayGridProps): ReactElement {
  const styles = useStyles();
  return (
    <DayGridContext value={props}>
      {props.unit === 'month' ? (
        <Calendar
          initialDate={props.firstDay}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={WeekdayRow}
          dayComponent={DayCell}
          theme={CALENDAR_THEME}
          style={styles.month}
        />
      ) : (
        <View>
          <WeekdayRow />
          <View style={styles.row}>
            {props.totals.map(({day}) => (
              <View key={day} style={styles.column}>
                <DayCell date={{dateString: day}} />
              </View>
            ))}
          </View>
        </View>
      )}
    </DayGridContext>
  );
}

function WeekdayRow(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <Text
          key={index}
          variant="caption"
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.column}
        >
          {initial}
        </Text>
      ))}
    </View>
  );
}

function getNumberColor(isToday: boolean, isStudied: boolean): ColorName {
  if (isStudied) {
    return isToday ? 'onPrimary' : 'primary';
  }
  return isToday ? 'primary' : 'secondaryText';
}

function DayCell({date}: {date?: Pick<DateData, 'dateString'>}): ReactNode {
  const styles = useStyles();
  const grid = useContext(DayGridContext);
  const total = grid?.totals.find(({day}) => day === date?.dateString);
  if (grid === null || total === undefined) {
    return <View style={styles.cell} />;
  }

  const isToday = total.day === grid.today;
  const isStudied = getSolvedCount(total) > 0;
  const dayName = format(parseDay(total.day), 'EEEE d MMMM');
  const circle = (
    <View
      style={[
        styles.circle,
        isStudied && styles.studied,
        isToday && (isStudied ? styles.studiedToday : styles.today),
      ]}
    >
      <Text
        variant={isStudied || isToday ? 'label' : 'body'}
        color={getNumberColor(isToday, isStudied)}
        maxFontSizeMultiplier={1.3}
      >
        {parseDay(total.day).getDate()}
      </Text>
    </View>
  );

  return isStudied ? (
    <Touchable
      aria-label={`${dayName}: ${formatAttemptCounts(total)}`}
      onPress={() => grid.onOpenDay(total)}
      style={styles.cell}
    >
      {circle}
    </Touchable>
  ) : (
    <View accessible aria-label={`${dayName}: no study`} style={styles.cell}>
      {circle}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  month: {paddingLeft: 0, paddingRight: 0},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET_SIZE,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  studied: {backgroundColor: colors.primaryContainer},
  studiedToday: {backgroundColor: colors.primary},
  today: {borderWidth: 1.5, borderColor: colors.primary},
}));
