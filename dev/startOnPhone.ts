import { startApp } from '@/startApp';

import { createDevServices } from './createDevServices';
import { createDeviceStandIns } from './device/createDeviceStandIns';
import { DateTimePickerStandIn } from './device/DateTimePickerStandIn';
import { DevMenuHost } from './menu/DevMenuHost';

export function startOnPhone(): void {
  startApp(
    createDevServices(
      { ...createDeviceStandIns(), DateTimePicker: DateTimePickerStandIn },
      { usesEmulators: true },
    ),
    DevMenuHost,
  );
}
