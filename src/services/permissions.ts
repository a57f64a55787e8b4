/** "speech" is recognition by the system's speech service. It includes "microphone". */
export type PermissionName = 'camera' | 'microphone' | 'speech' | 'calendar';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one, and returns the resulting status. */
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
