import { unescapeFormula } from '../../export/exportFormat';
import type { CsvRow } from '../csvReader';
import type { RecordCollector } from '../recordCollector';
import { OwnRecordReader } from './ownRecords';

type OwnTable = 'categories' | 'ideas' | 'entries';

const OTHER_IDEA_COLUMNS = ['id', 'note', 'category', 'urgency', 'status'];

/** Returns which of the exported CSV files has these columns, or null for any other header. */
export function detectOwnTable(columnNames: string[]): OwnTable | null {
  const hasColumn = (name: string): boolean => columnNames.includes(name);
  if (hasColumn('kind') && hasColumn('text')) {
    return 'entries';
  }
  if (hasColumn('title') && OTHER_IDEA_COLUMNS.some(hasColumn)) {
    return 'ideas';
  }
  return hasColumn('name') && hasColumn('color') ? 'categories' : null;
}

export function createOwnRowVisitor(
  table: OwnTable,
  collector: RecordCollector,
): (row: CsvRow) => void {
  const reader = new OwnRecordReader(collector);
  return (row) => {
    const getText = (columnName: string): string => unescapeFormula(row.getCell(columnName));
    const metadata = {
      id: getText('id'),
      importKey: getText('importkey'),
      createdAt: getText('createdat'),
      updatedAt: getText('updatedat'),
    };
    if (table === 'categories') {
      reader.addCategory({ ...metadata, name: getText('name'), color: getText('color') });
    } else if (table === 'ideas') {
      const idea = {
        ...metadata,
        title: getText('title'),
        note: getText('note'),
        urgency: getText('urgency'),
        status: getText('status'),
        completedAt: getText('completedat'),
      };
      reader.addIdea(idea, getText('category'));
    } else {
      reader.addEntry({
        ...metadata,
        kind: getText('kind'),
        ideaId: getText('ideaid'),
        text: getText('text'),
        occurredAt: getText('occurredat'),
      });
    }
  };
}
