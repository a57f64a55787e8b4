import type { PdfPrinter } from '@/services/pdfPrinter';

import type { MemoryFileSystem } from './memoryFileSystem';
import { createSamplePdf } from './sampleFiles';

/** Records the HTML and returns a blank PDF. */
export class FakePdfPrinter implements PdfPrinter {
  readonly printedHtml: string[] = [];

  constructor(private readonly files: MemoryFileSystem) {}

  async printToFile(html: string): Promise<string> {
    this.printedHtml.push(html);
    return this.files.addTemporaryFile(createSamplePdf('printed.pdf', 0)).uri;
  }
}
