import {useState, type ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {ListCard} from '../../components/ListCard';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
import {StatisticRow} from '../../components/StatisticRow';
import {Text} from '../../components/Text';
import {useLiveQuery} from '../../context/useLiveQuery';
import {formatAccuracy, getSolvedCount, sumAttemptCounts} from '../../domain/attemptCounts';
import {formatCount} from '../../domain/formatCount';
import type {ScreenProps} from '../../navigation/types';
import {loadRecordOverview, type RecordOverview} from '../../services/studyRecord';
import {openOverlay} from '../../stores/overlayStore';
import type {DayTotal} from '../../types/studyRecord';
import {CalendarCard} from './CalendarCard';
import {DaySheet} from './DaySheet';
import {NoteTotalRow} from './NoteTotalRow';

const COLLAPSED_NOTE_COUNT = 10;

export function StudyRecordScreen({navigation}: ScreenProps<'StudyRecord'>): ReactElement {
  const query = useLiveQuery(loadRecordOverview);
  return (
    <Screen header={<Header title="Study Record" />}>
      <QueryResult query={query}>
        {overview =>
          overview === null ? (
            <EmptyState
              icon="insights"
              title="No study yet"
              message="Every question you answer is counted here, day by day."
              action={{
                title: 'Start studying',
                icon: 'play-arrow',
                onPress: () => navigation.navigate('Study', {scope: {kind: 'all'}}),
              }}
            />
          ) : (
            <RecordBody
              overview={overview}
              onOpenNote={noteId => navigation.navigate('NoteDetail', {noteId})}
            />
          )
        }
      </QueryResult>
    </Screen>
  );
}

interface RecordBodyProps {
  overview: RecordOverview;
  onOpenNote(noteId: string): void;
}

function RecordBody({overview, onOpenNote}: RecordBodyProps): ReactElement {
  const {today, range, streak, weekCounts, noteTotals} = overview;
  const [showsAllNotes, setShowsAllNotes] = useState(false);
  const allTimeCounts = sumAttemptCounts(noteTotals);
  const shownTotals = showsAllNotes ? noteTotals : noteTotals.slice(0, COLLAPSED_NOTE_COUNT);

  function openDay(total: DayTotal) {
    openOverlay(<DaySheet total={total} onOpenNote={onOpenNote} />);
  }

  return (
    <ScrollBody>
      <Card>
        <StatisticRow
          statistics={[
            {value: streak, label: 'Day streak'},
            {value: getSolvedCount(weekCounts), label: 'This week'},
            {value: formatAccuracy(allTimeCounts), label: 'Correct', color: 'success'},
          ]}
        />
      </Card>
      <CalendarCard today={today} bounds={range} onOpenDay={openDay} />
      <SectionTitle title="By note">
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {formatCount(getSolvedCount(allTimeCounts), 'answer')} in all
        </Text>
      </SectionTitle>
      <ListCard>
        {shownTotals.map(total => (
          <NoteTotalRow key={total.note?.id ?? 'deleted'} total={total} onOpenNote={onOpenNote} />
        ))}
        {shownTotals.length < noteTotals.length && (
          <Button
            variant="text"
            title={`Show ${noteTotals.length - shownTotals.length} more`}
            onPress={() => setShowsAllNotes(true)}
          />
        )}
      </ListCard>
    </ScrollBody>
  );
}
