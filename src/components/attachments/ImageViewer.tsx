import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { PictureEntryLink } from '@/components/archive/PictureEntryLink';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { attachmentStrings } from '@/constants/strings/attachments';
import { SIZES, SPACING } from '@/constants/theme';
import { usePremiumGate } from '@/hooks/premium/usePremiumGate';
import { useServices } from '@/hooks/useAppContext';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { selectViewerPictures, type ViewerScope } from '@/store/attachments/viewerPictures';

import { ZoomableImage } from './ZoomableImage';

interface ImageViewerProps {
  initialId: string;
  scope: ViewerScope;
}

export function ImageViewer({ initialId, scope }: ImageViewerProps): ReactNode {
  const strings = useStrings(attachmentStrings);
  const { files } = useServices();
  const { isPremium, openPaywall } = usePremiumGate();
  const isShort = useIsShortLayout();
  const [currentId, setCurrentId] = useState(initialId);
  const [failedId, setFailedId] = useState<string | null>(null);
  const rows = useNotebook(
    useShallow((notebook) => selectViewerPictures(notebook, initialId, scope)),
  );
  const index = rows.findIndex(({ record }) => record.id === currentId);
  const row = rows[index];

  function showPicture(step: 1 | -1): void {
    setCurrentId(rows[index + step]?.record.id ?? currentId);
  }

  let content: ReactNode;
  if (!isPremium) {
    content = (
      <EmptyState icon="lock" color="premium" title={strings.noticeTitle}>
        <Button label={strings.seePremium} onPress={() => openPaywall('attachments')} />
      </EmptyState>
    );
  } else if (!row?.localUri) {
    content = <NotFoundState />;
  } else if (failedId === currentId) {
    content = (
      <EmptyState
        icon="image-broken-variant"
        color="neutral"
        title={strings.imageFailedTitle}
        message={strings.imageFailedMessage}
      />
    );
  } else {
    content = (
      <ZoomableImage
        key={currentId}
        uri={files.resolveUri(row.localUri)}
        label={row.record.fileName}
        onSwipe={showPicture}
        onError={() => setFailedId(currentId)}
      />
    );
  }

  const pager = isPremium && row && rows.length > 1 && (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={strings.previousImage}
        disabled={index === 0}
        onPress={() => showPicture(-1)}
      />
      <Text variant="secondaryMedium" color="textSecondary">
        {strings.describeImageIndex(index + 1, rows.length)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={strings.nextImage}
        disabled={index === rows.length - 1}
        onPress={() => showPicture(1)}
      />
    </View>
  );

  // In a short window, bars below the picture would take half of its height.
  return (
    <Screen>
      <Header leading="close" title={row?.record.fileName}>
        {isShort && pager}
      </Header>
      {content}
      {!isShort && pager}
      {!isShort && isPremium && row && <PictureEntryLink entryId={row.record.entryId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    minHeight: SIZES.header,
  },
});
