import type {ReactElement} from 'react';

import type {DeviceState} from '../../fakes/DeviceState';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];

const SELECTS = [
  {key: 'cameraPermission', label: 'Camera', values: PERMISSION_STATUSES},
  {key: 'notificationPermission', label: 'Notifications', values: PERMISSION_STATUSES},
  {key: 'permissionPromptResponse', label: 'Answer to a prompt', values: ['granted', 'denied']},
] as const;

const CHECKBOXES = [
  {key: 'hasCamera', label: 'Has a camera'},
  {key: 'hasMailApp', label: 'Has a mail app'},
  {key: 'cancelsSharing', label: 'Sharing is cancelled'},
  {key: 'isDiskFull', label: 'Disk is full'},
  {key: 'failsInference', label: 'Handwriting model fails'},
  {key: 'failsTextRecognition', label: 'Text recognition fails'},
  {key: 'failsPdfWriting', label: 'PDF printing fails'},
  {key: 'failsReminderScheduling', label: 'Reminder scheduling fails'},
] as const;

interface DeviceControlsProps {
  device: DeviceState;
  onChange(changes: Partial<DeviceState>): void;
}

export function DeviceControls({device, onChange}: DeviceControlsProps): ReactElement {
  return (
    <>
      <h2>Permissions</h2>
      {SELECTS.map(({key, label, values}) => (
        <label key={key}>
          {label}
          <select value={device[key]} onChange={event => onChange({[key]: event.target.value})}>
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <h2>Phone</h2>
      {CHECKBOXES.map(({key, label}) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            checked={device[key]}
            onChange={event => onChange({[key]: event.target.checked})}
          />
        </label>
      ))}
    </>
  );
}
