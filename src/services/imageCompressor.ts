export type ImageFormat = 'jpeg' | 'png';

export interface CompressionOptions {
  /** The limit for the long side. A smaller image keeps its size. */
  maxSidePixels: number;
  format: ImageFormat;
}

export interface ImageCompressor {
  /**
   * Writes an upright copy without metadata to a temporary file and returns its URI. Rejects if
   * the image cannot be decoded.
   */
  compress(uri: string, options: CompressionOptions): Promise<string>;
}
