import type { EntitlementService } from '@/services/entitlements';
import type { KeyValueDatabase, Storage } from '@/services/storage';
import type { Entitlement } from '@domain/entitlement';

const PLAN_KEY = 'planOverride';

/** "server" applies no override. */
export type PlanOverride = Entitlement['plan'] | 'server';

function openDevDatabase(storage: Storage): KeyValueDatabase {
  return storage.openDatabase('dev');
}

export async function readPlanOverride(storage: Storage): Promise<PlanOverride> {
  const values = await openDevDatabase(storage).getMany([PLAN_KEY]);
  return (values[PLAN_KEY] ?? 'server') as PlanOverride;
}

export function writePlanOverride(storage: Storage, plan: PlanOverride): Promise<void> {
  return openDevDatabase(storage).setMany({ [PLAN_KEY]: plan });
}

/** Answers with the plan that the dev menu stored, and otherwise asks `entitlements`. */
export function addPlanOverride(
  entitlements: EntitlementService,
  storage: Storage,
): EntitlementService {
  return {
    ...entitlements,
    async fetchEntitlement(userId) {
      const plan = await readPlanOverride(storage);
      if (plan === 'server') {
        return entitlements.fetchEntitlement(userId);
      }
      return { userId: userId ?? 'guest', plan, source: 'yearly', expiresAt: null, verifiedAt: 0 };
    },
  };
}
