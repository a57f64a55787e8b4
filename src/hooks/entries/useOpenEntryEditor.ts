import { useLocalSearchParams, useRouter } from 'expo-router';
import { z } from 'zod';

import type { EntryTarget } from '@/store/entries/entryDrafts';
import { ENTRY_KINDS } from '@domain/records';

const targetSchema = z.object({
  kind: z.enum(ENTRY_KINDS).catch('event'),
  entryId: z.guid().optional().catch(undefined),
  ideaId: z.guid().optional().catch(undefined),
  shareId: z.guid().optional().catch(undefined),
});

export function useOpenEntryEditor(): (target: EntryTarget) => void {
  const router = useRouter();
  return (target) => router.navigate({ pathname: '/entry-editor', params: { ...target } });
}

/** Reads the target from the route. A malformed parameter of a deep link is ignored. */
export function useEntryTargetParams(): EntryTarget {
  return targetSchema.parse(useLocalSearchParams());
}
