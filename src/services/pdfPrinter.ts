export interface PdfPrinter {
  /**
   * Renders `html` to a temporary PDF with a generated name and returns its URI. Images must be
   * data URIs, because iOS loads no local files.
   */
  printToFile(html: string): Promise<string>;
}
