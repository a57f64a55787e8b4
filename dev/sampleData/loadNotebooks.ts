import type { Notebook } from '@/db/notebook';
import type { Services } from '@/services/services';

import { generateLargeNotebook } from './largeNotebook';
import { storeSampleAttachments } from './sampleAttachments';
import { createSampleNotebook } from './sampleNotebook';
import { storeSampleRecords } from './sampleRecords';

export async function loadSampleNotebook(notebook: Notebook, services: Services): Promise<void> {
  const records = createSampleNotebook(services.clock.now(), services.generateId);
  await storeSampleRecords(notebook, records);
  await storeSampleAttachments(notebook, services.files, records.entries);
}

export async function loadLargeNotebook(notebook: Notebook, services: Services): Promise<void> {
  const now = services.clock.now();
  const records = generateLargeNotebook({ ideaCount: 10_000, entryCount: 50_000, seed: now, now });
  await storeSampleRecords(notebook, records);
}
