import type { CompressionOptions } from '@/services/imageCompressor';

import type { SharedFile } from '../fakeShareOut';
import type { FileContents } from '../memoryFileSystem';

/** Opens the browser's file chooser. It accepts every type, so refusals can be tried. */
export async function chooseBrowserFiles(allowsMultiple: boolean): Promise<FileContents[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: allowsMultiple,
  });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      bytes: new Uint8Array(await file.arrayBuffer()),
      fileName: file.name,
      mime: file.type || null,
    })),
  );
}

export function downloadFile({ fileName, mime, bytes }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export async function encodeImageOnCanvas(
  bytes: Uint8Array,
  { maxSidePixels, format }: CompressionOptions,
): Promise<Uint8Array> {
  const image = await createImageBitmap(new Blob([bytes.slice()]));
  const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: `image/${format}` });
  return new Uint8Array(await blob.arrayBuffer());
}
