import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {StatisticRow} from '../../../components/StatisticRow';
import {inflectNoun} from '../../../domain/formatCount';
import {getReviewCount} from '../../../domain/questionCounts';
import type {RootNavigation} from '../../../navigation/types';
import {SPACING} from '../../../theme/tokens';
import type {SubjectSummary} from '../../../types/library';

export function SubjectOverview({subject}: {subject: SubjectSummary}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const {questionCount, masteredCount} = subject;
  const scope = {kind: 'subject', subjectId: subject.id} as const;
  return (
    <Card gap={SPACING.lg}>
      <StatisticRow
        statistics={[
          {value: questionCount, label: inflectNoun(questionCount, 'Question')},
          {value: getReviewCount(subject), label: 'To review', color: 'primary'},
          {value: masteredCount, label: 'Mastered', color: 'success'},
        ]}
      />
      <ButtonRow>
        <Button
          icon="play-arrow"
          title="Study"
          onPress={() => navigation.navigate('Study', {scope})}
        />
        <Button
          variant="tonal"
          icon="print"
          title="Workbook"
          onPress={() => navigation.navigate('WorkbookBuilder', {scope})}
        />
      </ButtonRow>
    </Card>
  );
}
