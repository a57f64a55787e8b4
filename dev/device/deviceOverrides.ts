import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '@/services/deviceServices';
import { writeFile } from '@/services/files';
import type { PermissionName } from '@/services/permissions';
import type { ShareInListener } from '@/services/shareIn';

import type { FileContents } from './memoryFileSystem';

/** The permissions that the dev menu denies, whatever the system says. */
export const deniedPermissionsStore = createStore<Partial<Record<PermissionName, boolean>>>(
  () => ({}),
);

let shareListener: ShareInListener | undefined;

export async function simulateShare(
  { files }: Pick<DeviceServices, 'files'>,
  share: { text?: string; files?: FileContents[] },
): Promise<void> {
  const sourceFiles = await Promise.all(
    (share.files ?? []).map(async ({ bytes, fileName, mime }) => {
      const uri = files.createTemporaryUri('shared');
      await writeFile(files, uri, bytes);
      return { uri, fileName, mime };
    }),
  );
  shareListener?.onShare({ text: share.text ?? null, files: sourceFiles });
}

/** Connects the dev menu to a phone's adapters or the preview's stand-ins, changing them in place. */
export function addDeviceOverrides(services: DeviceServices): DeviceServices {
  const { permissions, shareIn, appState } = services;

  for (const method of ['getStatus', 'request'] as const) {
    const callMethod = permissions[method].bind(permissions);
    permissions[method] = async (name) =>
      deniedPermissionsStore.getState()[name] ? 'denied' : callMethod(name);
  }

  const subscribeToShares = shareIn.subscribe.bind(shareIn);
  shareIn.subscribe = (listener) => {
    shareListener = listener;
    return subscribeToShares(listener);
  };

  // Changing a permission in the menu stands for a return from Settings.
  const subscribeToAppState = appState.subscribe.bind(appState);
  appState.subscribe = (listener) => {
    const unsubscribeFunctions = [
      subscribeToAppState(listener),
      deniedPermissionsStore.subscribe(() => listener(true)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };

  return services;
}
