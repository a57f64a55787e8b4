import type { AttachmentType } from '@domain/records';

export interface FileFormat {
  type: AttachmentType;
  /** The canonical extension first, then its aliases. */
  extensions: readonly [string, ...string[]];
  /** The canonical MIME type first, then the aliases that apps and file providers report. */
  mimes: readonly [string, ...string[]];
}

export const JPEG_FORMAT: FileFormat = {
  type: 'image',
  extensions: ['jpg', 'jpeg', 'jpe', 'jfif'],
  mimes: ['image/jpeg', 'image/jpg', 'image/pjpeg'],
};

export const PNG_FORMAT: FileFormat = {
  type: 'image',
  extensions: ['png'],
  mimes: ['image/png', 'image/x-png'],
};

const FILE_FORMATS: readonly FileFormat[] = [
  JPEG_FORMAT,
  PNG_FORMAT,
  { type: 'image', extensions: ['heic', 'heif'], mimes: ['image/heic', 'image/heif'] },
  { type: 'pdf', extensions: ['pdf'], mimes: ['application/pdf', 'application/x-pdf'] },
  { type: 'word', extensions: ['doc'], mimes: ['application/msword', 'application/vnd.ms-word'] },
  {
    type: 'word',
    extensions: ['docx'],
    mimes: ['application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  },
  {
    type: 'excel',
    extensions: ['xls'],
    mimes: ['application/vnd.ms-excel', 'application/msexcel', 'application/x-msexcel'],
  },
  {
    type: 'excel',
    extensions: ['xlsx'],
    mimes: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  },
  { type: 'audio', extensions: ['m4a'], mimes: ['audio/mp4', 'audio/m4a', 'audio/x-m4a'] },
  {
    type: 'audio',
    extensions: ['mp3'],
    mimes: ['audio/mpeg', 'audio/mp3', 'audio/x-mp3', 'audio/x-mpeg'],
  },
  {
    type: 'audio',
    extensions: ['aac'],
    mimes: ['audio/aac', 'audio/x-aac', 'audio/aac-adts', 'audio/aacp'],
  },
  {
    type: 'audio',
    extensions: ['wav'],
    mimes: ['audio/wav', 'audio/x-wav', 'audio/wave', 'audio/vnd.wave'],
  },
];

export interface FileIdentity {
  fileName: string | null;
  mime: string | null;
}

/** Returns the lower-case extension of `fileName` without its dot, or "" if it has none. */
export function getFileExtension(fileName: string): string {
  return /\.([a-z\d]+)$/i.exec(fileName.trim())?.[1]?.toLowerCase() ?? '';
}

export function findFormatByExtension(extension: string): FileFormat | undefined {
  return FILE_FORMATS.find((format) => format.extensions.includes(extension));
}

function findFormatByMime(mime: string): FileFormat | undefined {
  const essence = mime.replace(/;.*/, '').trim().toLowerCase();
  return FILE_FORMATS.find((format) => format.mimes.includes(essence));
}

/**
 * Returns the file's format, or null if it is not allowed. The MIME type decides the attachment
 * type where it is known, and the extension decides otherwise and within one type.
 */
export function detectFileFormat({ fileName, mime }: FileIdentity): FileFormat | null {
  const extension = getFileExtension(fileName ?? '');
  // Files that came from Windows report CSV as "application/vnd.ms-excel".
  if (extension === 'csv') {
    return null;
  }
  const extensionFormat = findFormatByExtension(extension);
  const mimeFormat = findFormatByMime(mime ?? '');
  if (mimeFormat && mimeFormat.type !== extensionFormat?.type) {
    return mimeFormat;
  }
  return extensionFormat ?? null;
}

export function detectAttachmentType(file: FileIdentity): AttachmentType | null {
  return detectFileFormat(file)?.type ?? null;
}

/** Returns every MIME type of `types`, aliases included, for a picker or a share filter. */
export function listMimes(types: readonly AttachmentType[]): string[] {
  return FILE_FORMATS.filter((format) => types.includes(format.type)).flatMap(
    (format) => format.mimes,
  );
}
