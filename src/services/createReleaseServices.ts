import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';

import { createAuthSessionGoogleSignIn } from './authSessionGoogleSignIn';
import { createCoreServices } from './createCoreServices';
import { createHaptics } from './createHaptics';
import { createLocaleService } from './createLocaleService';
import { createSystemAppearance } from './createSystemAppearance';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import { createFirebaseClient } from './firebase/firebaseClient';
import { createSecurePersistence } from './firebase/securePersistence';
import { createDeviceServices } from './native/createDeviceServices';
import { createNetInfoNetwork } from './netInfoNetwork';
import { readReleaseSettings } from './releaseSettings';
import type { Services } from './services';

export function createReleaseServices(): Services {
  const { firebaseOptions, googleClientIds } = readReleaseSettings();
  const coreServices = createCoreServices();
  const persistence = createSecurePersistence(coreServices.storage);
  return {
    ...coreServices,
    ...createDeviceServices(coreServices),
    ...createFirebaseServices(createFirebaseClient({ firebaseOptions, persistence })),
    network: createNetInfoNetwork(),
    googleSignIn: createAuthSessionGoogleSignIn(
      Platform.OS === 'ios' ? googleClientIds.ios : googleClientIds.android,
    ),
    haptics: createHaptics(),
    locale: createLocaleService(),
    systemAppearance: createSystemAppearance(),
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    mediaStore: null,
    pushGateway: null,
    billing: null,
  };
}
