import type { AccountServices } from '@/services/accountServices';

import { createFakeAccountApi } from './fakeAccountApi';
import { FakeAccountServer } from './fakeAccountServer';
import { FakeAuth } from './fakeAuth';
import { FakeGoogleSignIn } from './fakeGoogleSignIn';
import { FakeNetwork } from './fakeNetwork';

export interface FakeAccountServices extends AccountServices {
  accountServer: FakeAccountServer;
  network: FakeNetwork;
  googleSignIn: FakeGoogleSignIn;
}

/** Returns one device's in-memory account services. Share `accountServer` between devices. */
export function createFakeAccountServices(
  accountServer: FakeAccountServer = new FakeAccountServer(),
): FakeAccountServices {
  const auth = new FakeAuth(accountServer);
  return {
    accountServer,
    auth,
    accountApi: createFakeAccountApi(accountServer, auth),
    network: new FakeNetwork(),
    googleSignIn: new FakeGoogleSignIn(),
  };
}
