import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { brainDumpStrings } from '@/constants/strings/brainDump';
import { SPACING } from '@/constants/theme';
import { useCategories } from '@/hooks/categories/useCategories';
import { useStrings } from '@/hooks/useStrings';
import { createCategoryFinder } from '@/utils/brainDump/categoryMarkers';
import type { DumpRow } from '@/utils/brainDump/dumpDraft';

import { DumpPreviewRow } from './DumpPreviewRow';

/** Every keystroke renders the visible rows, so a long paste shows one page at first. */
const PAGE_SIZE = 25;

interface DumpPreviewProps {
  rows: readonly DumpRow[];
  onPressRow(row: DumpRow): void;
}

export function DumpPreview({ rows, onPressRow }: DumpPreviewProps): ReactNode {
  const strings = useStrings(brainDumpStrings);
  const findCategory = createCategoryFinder(useCategories());
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_SIZE);

  return (
    <Card variant="inset" style={styles.card}>
      {rows.slice(0, visibleRowCount).map((row, index) => (
        <DumpPreviewRow
          key={index}
          row={row}
          category={row.categoryName === null ? undefined : findCategory(row.categoryName)}
          onPress={() => onPressRow(row)}
        />
      ))}
      {rows.length > visibleRowCount && (
        <Button
          variant="text"
          label={strings.showMore(rows.length - visibleRowCount)}
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xxs },
});
