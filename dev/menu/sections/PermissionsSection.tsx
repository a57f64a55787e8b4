import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PermissionName } from '@/services/permissions';

import { deniedPermissionsStore } from '../../device/deviceOverrides';
import { DevSection, DevSwitch } from '../controls';

export const sortOrder = 60;

const PERMISSION_NAMES: readonly PermissionName[] = ['camera', 'microphone', 'speech', 'calendar'];

export default function PermissionsSection(): ReactElement {
  const deniedPermissions = useStore(deniedPermissionsStore);

  return (
    <DevSection title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <DevSwitch
          key={name}
          label={`Deny ${name}`}
          value={deniedPermissions[name] ?? false}
          onChange={(isDenied) => deniedPermissionsStore.setState({ [name]: isDenied })}
        />
      ))}
    </DevSection>
  );
}
