import type {ReactElement, ReactNode} from 'react';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {formatCount} from '../../domain/formatCount';
import {MASTERY_DIVIDER_MESSAGE} from '../../domain/mastery';

interface DividerStepProps {
  header: ReactNode;
  masteredCount: number;
  onChoose(choice: 'continue' | 'finish'): void;
}

export function DividerStep({header, masteredCount, onChoose}: DividerStepProps): ReactElement {
  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          <ButtonRow>
            <Button variant="tonal" title="Finish" onPress={() => onChoose('finish')} />
            <Button title="Continue" onPress={() => onChoose('continue')} />
          </ButtonRow>
        </BottomBar>
      }
    >
      <EmptyState
        icon="done-all"
        tone="success"
        title={formatCount(masteredCount, 'mastered question')}
        message={MASTERY_DIVIDER_MESSAGE}
      />
    </Screen>
  );
}
