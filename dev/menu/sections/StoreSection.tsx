import { useState, type ReactElement } from 'react';

import { ENTITLEMENT_KEY } from '@/db/selectors';
import { useServices, useStores } from '@/hooks/useAppContext';
import { PREMIUM_GRACE_PERIOD_MS } from '@domain/entitlement';
import {
  PURCHASE_BEHAVIORS,
  type FakeBilling,
  type PurchaseBehavior,
} from '@test/fakes/fakeBilling';

import { getEmulatorHost } from '../../account/createEmulatorServices';
import { getBackendAddresses } from '../../backend/addresses';
import { writeEntitlement } from '../../backend/emulatorAdmin';
import { DevButton, DevChoice, DevSection, DevSwitch } from '../controls';

const LAPSE_DELAY_MS = 15_000;

export const sortOrder = 21;

export default function StoreSection(): ReactElement {
  const services = useServices();
  const billing = services.billing as FakeBilling;
  const { notebookStore } = useStores();
  const [purchaseBehavior, setPurchaseBehavior] = useState(billing.purchaseBehavior);
  const [isReachable, setIsReachable] = useState(billing.isReachable);

  function changePurchaseBehavior(behavior: PurchaseBehavior): void {
    billing.configure({ purchaseBehavior: behavior });
    setPurchaseBehavior(behavior);
  }

  function changeReachability(value: boolean): void {
    billing.configure({ isReachable: value });
    setIsReachable(value);
  }

  /** Ends the subscription in the store too, or the app would restore it at once. */
  async function expireSubscription(elapsedMs: number): Promise<void> {
    const { notebook, refreshEntitlement } = notebookStore.getState();
    const entitlement = notebook.getValue(ENTITLEMENT_KEY);
    if (notebook.ownerId === null || !entitlement) {
      throw new Error('Sign in and subscribe first');
    }
    const expiresAt = services.clock.now() - elapsedMs;
    await billing.expire(expiresAt);
    await writeEntitlement(getBackendAddresses(getEmulatorHost()), notebook.ownerId, {
      source: entitlement.source,
      expiresAt,
    });
    await refreshEntitlement();
  }

  return (
    <DevSection title="App store">
      <DevChoice
        label="Purchases"
        options={PURCHASE_BEHAVIORS}
        value={purchaseBehavior}
        onChange={changePurchaseBehavior}
      />
      <DevSwitch label="Store is reachable" value={isReachable} onChange={changeReachability} />
      <DevButton label="Renew the subscription" onPress={() => billing.renew()} />
      <DevButton label="Expire into the grace period" onPress={() => expireSubscription(1)} />
      <DevButton
        closesMenu
        label={`End Premium in ${LAPSE_DELAY_MS / 1000} seconds`}
        onPress={() => expireSubscription(PREMIUM_GRACE_PERIOD_MS - LAPSE_DELAY_MS)}
      />
      <DevButton
        label="End Premium now"
        onPress={() => expireSubscription(PREMIUM_GRACE_PERIOD_MS + 1)}
      />
      <DevButton label="Switch to a new store account" onPress={() => billing.switchAccount()} />
    </DevSection>
  );
}
