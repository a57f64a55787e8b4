import { countBy } from 'es-toolkit/array';
import sdkVersions from 'expo/bundledNativeModules.json';

import lockfile from '../package-lock.json';

// A build links one copy of a native module, and npm fills a "*" peer range from a later SDK.
it('installs a single version of each native module', () => {
  const names = Object.keys(lockfile.packages).map((path) => path.split('node_modules/').at(-1)!);
  const copyCounts = countBy(names, (name) => name);

  const duplicateNames = Object.keys(sdkVersions).filter((name) => (copyCounts[name] ?? 0) > 1);

  expect(duplicateNames).toEqual([]);
});
