import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {MasteryProgress} from '../../../components/MasteryProgress';
import {StatisticRow} from '../../../components/StatisticRow';
import {MASTERY_CORRECT_COUNT} from '../../../domain/mastery';
import {SPACING} from '../../../theme/tokens';
import type {Question} from '../../../types/entities';

export function ProgressCard({question}: {question: Question}): ReactElement {
  const {correctCount, wrongCount} = question;
  return (
    <Card gap={SPACING.lg}>
      <MasteryProgress correctCount={correctCount} />
      <StatisticRow
        statistics={[
          {value: correctCount, label: 'Correct', color: 'success'},
          {value: wrongCount, label: 'Missed', color: wrongCount > 0 ? 'error' : 'text'},
          {value: Math.max(0, MASTERY_CORRECT_COUNT - correctCount), label: 'To master'},
        ]}
      />
    </Card>
  );
}
