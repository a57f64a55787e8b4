import type { PermissionName, Permissions, PermissionStatus } from '@/services/permissions';

/** Grants a permission at its first request, unless `setStatus` denied it. */
export class FakePermissions implements Permissions {
  settingsOpenCount = 0;

  private readonly statuses = new Map<PermissionName, PermissionStatus>();

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses.set(name, status);
  }

  /** Throws like a native module that is called without its permission. */
  assertGranted(name: PermissionName): void {
    if (this.statuses.get(name) !== 'granted') {
      throw new Error(`The permission "${name}" is not granted`);
    }
  }

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    if (name === 'speech' && this.statuses.get('microphone') === 'denied') {
      return 'denied';
    }
    return this.statuses.get(name) ?? 'undetermined';
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    if ((await this.getStatus(name)) === 'undetermined') {
      this.setStatus(name, 'granted');
    }
    return this.getStatus(name);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
