import { writeFile } from '@/services/files';
import type { Services } from '@/services/services';
import type { OutgoingFile } from '@/services/shareOut';
import { FileNotUploadedError } from '@/sync/media';
import { createReportFileName, type IdeaReport } from '@/utils/ideaReport/ideaReport';
import { renderReportHtml } from '@/utils/ideaReport/renderReportHtml';
import { renderReportText } from '@/utils/ideaReport/renderReportText';
import type { Task } from '@/utils/task';
import type { Attachment } from '@domain/records';

/** The printer receives the whole document as one string, so its photos must fit in memory. */
export const MAX_REPORT_PHOTO_COUNT = 100;
/** Over 200 dpi at the report's photo width of half a page. */
const PHOTO_MAX_SIDE_PIXELS = 800;
/** Android passes shared text through a 1 MB Binder buffer, and crashes if it overflows. */
export const MAX_SHARED_TEXT_LENGTH = 100_000;

type ReportServices = Pick<
  Services,
  'clock' | 'logger' | 'files' | 'imageCompressor' | 'pdfPrinter' | 'shareOut'
> & {
  /** Resolves to the attachment's `localUri`, downloading its file first if needed. */
  downloadAttachment(id: string): Promise<string>;
};

/** Shares `report` as text, or as a text file if it is too long for the share sheet. */
export async function shareReportText(
  { clock, files, shareOut }: Pick<ReportServices, 'clock' | 'files' | 'shareOut'>,
  report: IdeaReport,
): Promise<void> {
  const text = renderReportText(report);
  if (text.length <= MAX_SHARED_TEXT_LENGTH) {
    return shareOut.shareText(text, report.title);
  }
  const uri = files.createTemporaryUri(createReportFileName(report.title, clock.now(), 'txt'));
  await writeFile(files, uri, new TextEncoder().encode(text));
  await shareOut.shareFile({ uri, mime: 'text/plain' });
}

/** Returns a data URI, since expo-print loads no file from the document directory. */
async function encodePhoto(services: ReportServices, photo: Attachment): Promise<string> {
  const { files, imageCompressor } = services;
  const localUri = await services.downloadAttachment(photo.id);
  // JPEG would turn transparent pixels black.
  const format = photo.mime === 'image/png' ? 'png' : 'jpeg';
  const uri = await imageCompressor.compress(files.resolveUri(localUri), {
    maxSidePixels: PHOTO_MAX_SIDE_PIXELS,
    format,
  });
  try {
    return `data:image/${format};base64,${await files.readBase64(uri)}`;
  } finally {
    await files.delete(uri);
  }
}

/**
 * Prints `report` to a temporary PDF. A photo that cannot be loaded, or that exceeds
 * `MAX_REPORT_PHOTO_COUNT`, is listed by name and counted in `omittedPhotoCount`.
 * @throws TaskCancelledError
 */
export async function createReportPdf(
  services: ReportServices,
  report: IdeaReport,
  task: Task,
): Promise<{ file: OutgoingFile; omittedPhotoCount: number }> {
  const { clock, logger, files, pdfPrinter } = services;
  const photos = report.entries
    .flatMap((entry) => entry.attachments)
    .filter(({ type }) => type === 'image');
  const includedPhotos = photos.slice(0, MAX_REPORT_PHOTO_COUNT);
  const photoUris = new Map<string, string>();
  for (const [index, photo] of includedPhotos.entries()) {
    try {
      photoUris.set(photo.id, await encodePhoto(services, photo));
    } catch (error) {
      if (!(error instanceof FileNotUploadedError)) {
        logger.logError('Loading a photo for the report failed', error);
      }
    }
    // Printing counts as one more step.
    task.reportProgress((index + 1) / (includedPhotos.length + 1));
    await task.pause();
  }

  const printedUri = await pdfPrinter.printToFile(renderReportHtml(report, photoUris));
  const uri = files.createTemporaryUri(createReportFileName(report.title, clock.now(), 'pdf'));
  try {
    await task.pause();
    await files.copy(printedUri, uri);
  } finally {
    await files.delete(printedUri);
  }
  return {
    file: { uri, mime: 'application/pdf' },
    omittedPhotoCount: photos.length - photoUris.size,
  };
}
