import { createCoreServices } from '@/services/native/createCoreServices';
import { createDeviceServices } from '@/services/native/createDeviceServices';
import { startApp } from '@/startApp';

import { createDevServices } from './createDevServices';
import { DevMenuHost } from './menu/DevMenuHost';

export function startOnPhone(): void {
  const deviceServices = createDeviceServices(createCoreServices());
  startApp(createDevServices(deviceServices, { usesEmulators: true }), DevMenuHost);
}
