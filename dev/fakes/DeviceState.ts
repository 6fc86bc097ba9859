import type {PermissionStatus} from '../../src/platform/Permissions';

/** The conditions of the simulated phone. The fakes read them on every call, so assign freely. */
export interface DeviceState {
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** What the user answers when a request finds a permission undetermined. */
  permissionPromptResponse: 'granted' | 'denied';
  hasCamera: boolean;
  hasMailApp: boolean;
  /** The user dismisses the share sheet and the save dialog. */
  cancelsSharing: boolean;
  /** Fails every file write and every commit that changes a row. */
  isDiskFull: boolean;
  /** File writes decrease it, deletions increase it, and a write that exceeds it fails. */
  freeByteCount: number;
  failsInference: boolean;
  failsPdfWriting: boolean;
  failsReminderScheduling: boolean;
  failsTextRecognition: boolean;
  clockOffsetMilliseconds: number;
}

/** A phone on which the app has just been installed. */
export const DEFAULT_DEVICE_STATE: Readonly<DeviceState> = {
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  permissionPromptResponse: 'granted',
  hasCamera: true,
  hasMailApp: true,
  cancelsSharing: false,
  isDiskFull: false,
  freeByteCount: 16e9,
  failsInference: false,
  failsPdfWriting: false,
  failsReminderScheduling: false,
  failsTextRecognition: false,
  clockOffsetMilliseconds: 0,
};
