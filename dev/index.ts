import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each branch loads its modules on demand, because native modules throw on import in a browser.
if (Platform.OS === 'web') {
  void (
    require('./preview/startPreview') as typeof import('./preview/startPreview')
  ).startPreview();
} else {
  (require('./startOnPhone') as typeof import('./startOnPhone')).startOnPhone();
}
