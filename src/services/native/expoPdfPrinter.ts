import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../pdfPrinter';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const MARGINS_POINTS = { top: 48, right: 48, bottom: 48, left: 48 };

/** Without it, Android's WebView scales the text by the system's font size setting. */
const TEXT_ZOOM_PERCENT = 100;

export const expoPdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: MARGINS_POINTS,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    return uri;
  },
};
