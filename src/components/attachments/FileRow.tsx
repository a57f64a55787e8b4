import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LockMark } from '@/components/ui/LockMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ATTACHMENT_TYPE_STYLES } from '@/constants/entries';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { Attachment } from '@domain/records';

interface FileRowProps {
  file: Pick<Attachment, 'type' | 'fileName' | 'sizeBytes' | 'durationMs'>;
  /** Shown before the size. */
  status?: string;
  isLocked?: boolean;
  action?: { label: string; onPress(): void };
  /** A control beside the pressable area, usually an `IconButton`. */
  trailing?: ReactNode;
}

/** A file's type, name and size, for use inside a card or a sheet. */
export function FileRow({ file, status, isLocked, action, trailing }: FileRowProps): ReactNode {
  const { formatDuration, formatFileSize } = useFormatter();
  const { icon, color } = ATTACHMENT_TYPE_STYLES[file.type];
  const duration = file.durationMs && formatDuration(file.durationMs);
  const details = [status, duration, formatFileSize(file.sizeBytes)].filter(Boolean).join(' · ');

  const content = (
    <>
      <Icon name={icon} color={color} />
      <View style={styles.labels}>
        <Text variant="secondaryMedium" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
      {isLocked && <LockMark />}
    </>
  );
  const contentStyle = [styles.content, !trailing && styles.contentAtEdge];

  return (
    <Card variant="inset" style={styles.row}>
      {action ? (
        <Touchable {...action} accessibilityHint={details} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0, paddingVertical: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm + SPACING.xxs,
  },
  contentAtEdge: { paddingRight: SPACING.md },
  labels: { flex: 1 },
});
