import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {MasteryProgress} from '../../../components/MasteryProgress';
import {StatisticRow} from '../../../components/StatisticRow';
import {inflectNoun} from '../../../domain/formatCount';
import {MASTERY_CORRECT_COUNT} from '../../../domain/mastery';
import {SPACING} from '../../../theme/tokens';
import type {Question} from '../../../types/entities';

interface ProgressCardProps {
  question: Question;
  /** Includes the attempts before a reset. */
  attemptCount: number;
}

export function ProgressCard({question, attemptCount}: ProgressCardProps): ReactElement {
  const {correctCount, wrongCount} = question;
  return (
    <Card gap={SPACING.lg}>
      <MasteryProgress correctCount={correctCount} />
      <StatisticRow
        statistics={[
          {value: attemptCount, label: inflectNoun(attemptCount, 'Attempt')},
          {value: wrongCount, label: 'Missed', color: wrongCount > 0 ? 'error' : 'text'},
          {
            value: Math.max(0, MASTERY_CORRECT_COUNT - correctCount),
            label: 'To master',
            color: 'primary',
          },
        ]}
      />
    </Card>
  );
}
