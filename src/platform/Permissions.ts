export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getCameraPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt only while the permission is undetermined. */
  requestCameraPermission(): Promise<PermissionStatus>;
  openSystemSettings(page: 'application' | 'notifications'): Promise<void>;
}
