import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {Permissions, PermissionStatus} from '../Permissions';

const STATUS_BY_LIBRARY_STATUS: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  // On iOS the library's `denied` means "not requested yet", and a refusal is `blocked`.
  denied: 'undetermined',
  blocked: 'denied',
  // Screen Time or device management restricts the camera.
  unavailable: 'denied',
};

async function resolveCameraPermission(query: typeof check): Promise<PermissionStatus> {
  // Android takes photos through the camera app, which needs no permission from this one.
  if (Platform.OS === 'android') {
    return 'granted';
  }
  return STATUS_BY_LIBRARY_STATUS[await query(PERMISSIONS.IOS.CAMERA)];
}

export const nativePermissions: Permissions = {
  getCameraPermission: () => resolveCameraPermission(check),
  requestCameraPermission: () => resolveCameraPermission(request),
  openSystemSettings: openSettings,
};
