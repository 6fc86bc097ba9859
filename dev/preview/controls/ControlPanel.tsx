import {useEffect, useReducer, type ReactElement} from 'react';

import type {DeviceState} from '../../fakes/DeviceState';
import {getAppPath, type PreviewApi} from '../PreviewApi';
import {ClockControls} from './ClockControls';
import {DeviceControls} from './DeviceControls';
import {ReminderList} from './ReminderList';

const REFRESH_INTERVAL_MILLISECONDS = 500;

export function ControlPanel({preview}: {preview: PreviewApi}): ReactElement {
  const {clock, device, reminderScheduler} = preview.adapters;
  const [, refresh] = useReducer((count: number) => count + 1, 0);

  // The app changes permissions and reminders too, and the fakes have no change events.
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MILLISECONDS);
    return () => clearInterval(interval);
  }, []);

  function updateDevice(changes: Partial<DeviceState>) {
    preview.updateDevice(changes);
    refresh();
  }

  return (
    <>
      <h1>Preview controls</h1>
      <div className="button-row">
        <button onClick={() => location.replace(getAppPath({library: 'sample'}))}>
          Load sample library
        </button>
        <button onClick={() => location.replace(getAppPath({library: 'empty'}))}>
          Erase everything
        </button>
      </div>
      <p>Both replace the library that this browser holds.</p>
      <DeviceControls device={device} onChange={updateDevice} />
      <ClockControls
        time={clock.getTime()}
        offsetMilliseconds={device.clockOffsetMilliseconds}
        onOffsetChange={clockOffsetMilliseconds => updateDevice({clockOffsetMilliseconds})}
      />
      <ReminderList scheduler={reminderScheduler} />
    </>
  );
}
