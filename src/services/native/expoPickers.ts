import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { listMimes } from '@/utils/attachmentTypes';

import type { SourceFile } from '../files';
import type { Pickers } from '../pickers';

/** Quality 1 returns the original bytes, so that ingestion is the only lossy step. */
const IMAGE_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function listImages(result: ImagePickerResult): SourceFile[] {
  return (result.assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    fileName: fileName ?? null,
    mime: mimeType ?? 'image/jpeg',
  }));
}

async function pickFiles(options: DocumentPickerOptions): Promise<SourceFile[]> {
  const result = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
  return (result.assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    fileName: name,
    mime: mimeType ?? null,
  }));
}

export const expoPickers: Pickers = {
  async takePhoto() {
    const photos = listImages(await launchCameraAsync(IMAGE_OPTIONS));
    // Android names a new photo with a UUID. Without a name, ingestion uses the date.
    return photos.map((photo) => ({ ...photo, fileName: null }));
  },

  async pickImages() {
    // The system photo picker needs no photo library permission.
    return listImages(
      await launchImageLibraryAsync({
        ...IMAGE_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    );
  },

  pickDocuments: () =>
    pickFiles({
      // Some Android file providers report every file as "application/octet-stream".
      type: [...listMimes(['pdf', 'word', 'excel', 'image']), 'application/octet-stream'],
      multiple: true,
    }),

  pickAudioFiles: () => pickFiles({ type: 'audio/*', multiple: true }),

  pickAnyFile: () => pickFiles({ type: '*/*', multiple: false }),

  async takePendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listImages(result) : [];
  },
};
