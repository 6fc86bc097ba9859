import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useOverlay} from '../../components/overlay/OverlayHost';
import {Sheet} from '../../components/overlay/Sheet';
import {QueryResult} from '../../components/QueryResult';
import {StatisticRow} from '../../components/StatisticRow';
import {useLiveQuery} from '../../context/useLiveQuery';
import {getSolvedCount} from '../../domain/attemptCounts';
import {parseDay} from '../../domain/days';
import {listNoteTotalsOfDay} from '../../services/studyRecord';
import {createStyleHook} from '../../theme/createStyleHook';
import {RADIUS, SPACING} from '../../theme/tokens';
import type {DayTotal} from '../../types/studyRecord';
import {NoteTotalRow} from './NoteTotalRow';

interface DaySheetProps {
  total: DayTotal;
  onOpenNote(noteId: string): void;
}

/** What was solved on one day, by note. */
export function DaySheet({total, onOpenNote}: DaySheetProps): ReactElement {
  const styles = useStyles();
  const {close} = useOverlay();
  const query = useLiveQuery(listNoteTotalsOfDay, total.day);

  function openNote(noteId: string) {
    close();
    onOpenNote(noteId);
  }

  return (
    <Sheet title={format(parseDay(total.day), 'EEEE d MMMM yyyy')}>
      <View style={styles.statistics}>
        <StatisticRow
          statistics={[
            {value: getSolvedCount(total), label: 'Solved'},
            {value: total.correctCount, label: 'Correct', color: 'success'},
            {
              value: total.missedCount,
              label: 'Missed',
              color: total.missedCount > 0 ? 'error' : 'text',
            },
          ]}
        />
      </View>
      <QueryResult query={query}>
        {noteTotals =>
          noteTotals.map(noteTotal => (
            <NoteTotalRow
              key={noteTotal.note?.id ?? 'deleted'}
              total={noteTotal}
              onOpenNote={openNote}
            />
          ))
        }
      </QueryResult>
    </Sheet>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  statistics: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
}));
