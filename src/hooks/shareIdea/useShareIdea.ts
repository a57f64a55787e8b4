import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { shareIdeaStrings } from '@/constants/strings/shareIdea';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useFormatter } from '@/hooks/useFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { buildIdeaReport } from '@/store/shareIdea/buildIdeaReport';
import {
  createReportPdf,
  MAX_REPORT_PHOTO_COUNT,
  shareReportText,
} from '@/store/shareIdea/shareReport';
import type { IdeaReport } from '@/utils/ideaReport/ideaReport';
import { Task, TaskCancelledError } from '@/utils/task';
import type { Idea } from '@domain/records';

export interface ShareOptions {
  format: 'text' | 'pdf';
  includesThoughts: boolean;
}

interface IdeaSharing {
  /** Opens the system's share sheet, then closes the route. Does nothing while `isSharing`. */
  share(options: ShareOptions): void;
  isSharing: boolean;
  /** The completed fraction of the PDF that is being prepared. */
  progress: number;
  hasFailed: boolean;
}

export function useShareIdea(idea: Idea): IdeaSharing {
  const services = useServices();
  const { notebookStore, syncStore } = useStores();
  const strings = useStrings(shareIdeaStrings);
  const language = useLanguage();
  const formatter = useFormatter();
  const { confirm } = useDialog();
  const goBack = useGoBack();
  const [progress, setProgress] = useState(0);
  const runningTask = useRef<Task | null>(null);

  // Closing the route cancels the report, so the share sheet never opens above another screen.
  useEffect(() => () => runningTask.current?.cancel(), []);

  function confirmOmission(photoCount: number): Promise<boolean> {
    return confirm({
      title: strings.omittedPhotosTitle(photoCount),
      message: strings.omittedPhotosMessage(MAX_REPORT_PHOTO_COUNT),
      confirmLabel: strings.shareAnyway,
    });
  }

  async function sharePdf(report: IdeaReport, task: Task): Promise<void> {
    const { downloadAttachment } = syncStore.getState();
    const pdf = await createReportPdf({ ...services, downloadAttachment }, report, task);
    if (pdf.omittedPhotoCount === 0 || (await confirmOmission(pdf.omittedPhotoCount))) {
      await services.shareOut.shareFile(pdf.file);
      goBack();
    }
  }

  const { mutate, isPending, isError } = useMutation({
    async mutationFn({ format, includesThoughts, task }: ShareOptions & { task: Task }) {
      const { notebook } = notebookStore.getState();
      const options = { includesThoughts, language, formatter, now: services.clock.now() };
      const report = buildIdeaReport(notebook, idea, options);
      if (format === 'pdf') {
        await sharePdf(report, task);
      } else {
        await shareReportText(services, report);
        goBack();
      }
    },
    onError(error) {
      if (!(error instanceof TaskCancelledError)) {
        services.logger.logError('Sharing an idea failed', error);
      }
    },
    onSettled() {
      runningTask.current = null;
      setProgress(0);
    },
  });

  function share(options: ShareOptions): void {
    if (!runningTask.current) {
      runningTask.current = new Task(setProgress);
      mutate({ ...options, task: runningTask.current });
    }
  }

  return { share, isSharing: isPending, progress, hasFailed: isError };
}
