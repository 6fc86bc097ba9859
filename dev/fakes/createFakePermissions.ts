import type {Permissions, PermissionStatus} from '../../src/platform/Permissions';
import type {DeviceState} from './DeviceState';

export interface FakePermissions extends Permissions {
  openedSettingsPages: Parameters<Permissions['openSystemSettings']>[0][];
}

/** Applies the user's response to an undetermined permission, as the system prompt does. */
export function requestDevicePermission(
  device: DeviceState,
  key: 'cameraPermission' | 'notificationPermission',
): PermissionStatus {
  if (device[key] === 'undetermined') {
    device[key] = device.permissionPromptResponse;
  }
  return device[key];
}

export function createFakePermissions(device: DeviceState): FakePermissions {
  const openedSettingsPages: FakePermissions['openedSettingsPages'] = [];
  return {
    openedSettingsPages,
    getCameraPermission: async () => device.cameraPermission,
    requestCameraPermission: async () => requestDevicePermission(device, 'cameraPermission'),
    async openSystemSettings(page) {
      openedSettingsPages.push(page);
    },
  };
}
