import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

import type { CoreServices } from '../coreServices';

export function createCoreServices(): CoreServices {
  return {
    storage: { openDatabase: createAsyncStorage },
    clock: { now: Date.now },
    logger: { logError: (message, error) => console.error(message, error) },
    generateId: () => uuid.v4(),
  };
}
