import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { expoImageCompressor } from './expoImageCompressor';
import { expoPickers } from './expoPickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

describe('the image compressor', () => {
  const OPTIONS = { maxSidePixels: 2048, format: 'jpeg' } as const;

  function createNativeObjects() {
    const image = {
      saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })),
      release: jest.fn(),
    };
    const context = { renderAsync: async () => image, release: jest.fn() };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
    return { image, context };
  }

  it('limits the size with load bounds, which never enlarge', async () => {
    createNativeObjects();

    await expoImageCompressor.compress('file:///in.heic', OPTIONS);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///in.heic', {
      maxWidth: 2048,
      maxHeight: 2048,
    });
  });

  it('releases both native objects when saving fails', async () => {
    const { image, context } = createNativeObjects();
    image.saveAsync.mockRejectedValue(new Error('Simulated full disk'));

    await expect(expoImageCompressor.compress('file:///in.heic', OPTIONS)).rejects.toThrow('disk');

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

describe('the pickers', () => {
  it('returns no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPickers.pickDocuments()).toEqual([]);
  });

  it('returns a null MIME type for a document without one', async () => {
    const assets = [{ uri: 'file:///cache/1', name: 'Notice.DOCX', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await expoPickers.pickDocuments()).toEqual([
      { uri: 'file:///cache/1', fileName: 'Notice.DOCX', mime: null },
    ]);
  });

  it("drops the generated name of a camera's photo", async () => {
    const assets = [{ uri: 'file:///cache/1', fileName: '0b6c.jpeg', width: 1, height: 1 }];
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets });

    expect(await expoPickers.takePhoto()).toEqual([
      { uri: 'file:///cache/1', fileName: null, mime: 'image/jpeg' },
    ]);
  });

  it('returns no pending images when the interrupted pick failed', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'E_FAILED', message: '' });

    expect(await expoPickers.takePendingImages()).toEqual([]);
  });
});
