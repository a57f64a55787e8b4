import { sumBy } from 'es-toolkit/math/sumBy';

import type { NotebookContents } from '@/db/notebookContents';

import type { RecordCounts } from '../import/importPlan';

export function selectLiveCounts(notebook: NotebookContents): RecordCounts {
  const { activeIdeaCount, eventCount, thoughtCount, attachmentCount } = notebook.getUsage();
  return {
    idea: activeIdeaCount + notebook.indexes.ideas.getSize('completed'),
    event: eventCount,
    thought: thoughtCount,
    file: attachmentCount,
    category: notebook.indexes.categories.getSize('live'),
  };
}

export function selectAttachmentBytes({ indexes }: NotebookContents): number {
  return sumBy(indexes.attachments.get('live'), ({ record }) => record.sizeBytes);
}
