import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageCompressor } from '../imageCompressor';

const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const expoImageCompressor: ImageCompressor = {
  async compress(uri, { maxSidePixels, format }) {
    // Load bounds only shrink, whereas the `resize` action would enlarge a small image.
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
    });
    try {
      const image = await context.renderAsync();
      try {
        // Saving encodes only the pixels, which drops EXIF data, including the location.
        const result = await image.saveAsync({
          format: SAVE_FORMATS[format],
          compress: JPEG_QUALITY,
        });
        return result.uri;
      } finally {
        image.release();
      }
    } finally {
      context.release();
    }
  },
};
