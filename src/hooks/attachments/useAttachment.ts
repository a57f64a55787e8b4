import { useRouter } from 'expo-router';
import { useStore } from 'zustand';

import { attachmentStrings } from '@/constants/strings/attachments';
import type { AttachmentRow } from '@/db/rows';
import { usePremiumGate } from '@/hooks/premium/usePremiumGate';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import type { ViewerScope } from '@/store/attachments/viewerPictures';
import { FileNotUploadedError } from '@/sync/media';

type AttachmentStatus =
  'uploading' | 'uploadFailed' | 'downloading' | 'notDownloaded' | 'onFirstDevice';

interface AttachmentControls {
  /** Null for a file that is on this device, with no running or failed upload. */
  status: AttachmentStatus | null;
  /** Opens the Paywall for a free user. Audio is only downloaded: its player then replaces it. */
  open(): void;
  retryUpload(): void;
}

function getStatus(row: AttachmentRow, isTransferring: boolean): AttachmentStatus | null {
  if (row.localUri === undefined) {
    if (isTransferring) {
      return 'downloading';
    }
    return row.record.remoteKey === null ? 'onFirstDevice' : 'notDownloaded';
  }
  if (isTransferring) {
    return 'uploading';
  }
  return row.uploadState === 'failed' ? 'uploadFailed' : null;
}

export function useAttachment(
  row: AttachmentRow,
  viewerScope: ViewerScope = 'entry',
): AttachmentControls {
  const { files, logger } = useServices();
  const { syncStore } = useStores();
  const router = useRouter();
  const strings = useStrings(attachmentStrings);
  const { requirePremium } = usePremiumGate();
  const { showToast } = useToast();
  const { record } = row;
  const isTransferring = useStore(syncStore, (state) =>
    state.transferringAttachmentIds.has(record.id),
  );

  async function downloadAndOpen(): Promise<void> {
    const localUri = await syncStore.getState().downloadAttachment(record.id);
    if (record.type === 'image') {
      router.navigate({ pathname: '/image-viewer', params: { id: record.id, scope: viewerScope } });
    } else if (record.type !== 'audio' && !(await files.openInViewer(localUri, record))) {
      showToast(strings.noViewer);
    }
  }

  function reportError(error: unknown): void {
    if (error instanceof FileNotUploadedError) {
      showToast(strings.onFirstDeviceMessage);
    } else {
      logger.logError('Opening an attachment failed', error);
      showToast(row.localUri ? strings.openFailed : strings.downloadFailed);
    }
  }

  return {
    status: getStatus(row, isTransferring),
    open() {
      if (requirePremium('attachments')) {
        downloadAndOpen().catch(reportError);
      }
    },
    retryUpload: () => void syncStore.getState().syncNow(),
  };
}
