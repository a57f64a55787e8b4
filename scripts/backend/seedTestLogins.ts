import type { BackendAddresses } from '../../dev/backend/addresses';
import { createAuthUser, hasAuthUser, writeEntitlement } from '../../dev/backend/emulatorAdmin';
import { TEST_LOGINS } from '../../dev/backend/testLogins';

/** Leaves existing accounts as they are, with their saved data. */
export async function seedTestLogins(addresses: BackendAddresses): Promise<void> {
  for (const { email, password, isPremium } of TEST_LOGINS) {
    if (await hasAuthUser(addresses, email)) {
      continue;
    }
    const uid = await createAuthUser(addresses, { email, password, emailVerified: true });
    if (isPremium) {
      await writeEntitlement(addresses, uid);
    }
  }
}
