import type { AccountApi } from './accountApi';
import type { AuthService } from './auth';
import type { GoogleSignIn } from './googleSignIn';
import type { NetworkStatus } from './network';

export interface AccountServices {
  network: NetworkStatus;
  auth: AuthService;
  googleSignIn: GoogleSignIn;
  accountApi: AccountApi;
}
