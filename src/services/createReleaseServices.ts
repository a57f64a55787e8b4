import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { Platform } from 'react-native';

import { createFirebaseServices } from './firebase/createFirebaseServices';
import { createFirebaseClient } from './firebase/firebaseClient';
import { createSecurePersistence } from './firebase/securePersistence';
import { createAuthSessionGoogleSignIn } from './native/authSessionGoogleSignIn';
import { createCoreServices } from './native/createCoreServices';
import { createDeviceServices } from './native/createDeviceServices';
import { createHaptics } from './native/createHaptics';
import { createLocaleService } from './native/createLocaleService';
import { createSystemAppearance } from './native/createSystemAppearance';
import { createNetInfoNetwork } from './native/netInfoNetwork';
import { readReleaseSettings } from './releaseSettings';
import type { Services } from './services';

export function createReleaseServices(): Services {
  const { firebaseOptions, googleClientIds, legalUrls } = readReleaseSettings();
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
    legalUrls,
    locale: createLocaleService(),
    systemAppearance: createSystemAppearance(),
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    mediaStore: null,
    pushGateway: null,
    billing: null,
  };
}
