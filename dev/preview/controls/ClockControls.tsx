import {format} from 'date-fns';
import {millisecondsInDay, millisecondsInHour, millisecondsInWeek} from 'date-fns/constants';
import type {ReactElement} from 'react';

import type {Timestamp} from '../../../src/types/entities';

const STEPS = [
  {label: '+1 hour', milliseconds: millisecondsInHour},
  {label: '+1 day', milliseconds: millisecondsInDay},
  {label: '+1 week', milliseconds: millisecondsInWeek},
];

interface ClockControlsProps {
  time: Timestamp;
  offsetMilliseconds: number;
  onOffsetChange(offsetMilliseconds: number): void;
}

export function ClockControls({
  time,
  offsetMilliseconds,
  onOffsetChange,
}: ClockControlsProps): ReactElement {
  return (
    <>
      <h2>Clock: {format(time, 'EEE d MMM yyyy, HH:mm')}</h2>
      <div className="button-row">
        {STEPS.map(({label, milliseconds}) => (
          <button key={label} onClick={() => onOffsetChange(offsetMilliseconds + milliseconds)}>
            {label}
          </button>
        ))}
        <button disabled={offsetMilliseconds === 0} onClick={() => onOffsetChange(0)}>
          Reset
        </button>
      </div>
    </>
  );
}
