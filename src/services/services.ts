import type { AccountServices } from './accountServices';
import type { Billing } from './billing';
import type { CoreServices } from './coreServices';
import type { DeviceServices } from './deviceServices';
import type { EntitlementService } from './entitlements';
import type { Haptics } from './haptics';
import type { LegalUrls } from './legalUrls';
import type { LocaleService } from './locale';
import type { SystemAppearance } from './systemAppearance';
import type { SyncServices } from './syncServices';

/** Everything outside the app's own code. An entry point builds it and hands it to `startApp`. */
export interface Services extends CoreServices, SyncServices, DeviceServices, AccountServices {
  entitlements: EntitlementService;
  haptics: Haptics;
  legalUrls: LegalUrls;
  locale: LocaleService;
  systemAppearance: SystemAppearance;
  /** Null in a build without a billing vendor. */
  billing: Billing | null;
}
