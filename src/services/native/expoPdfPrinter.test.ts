import { printToFileAsync } from 'expo-print';

import { expoPdfPrinter } from './expoPdfPrinter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/report.pdf' })),
}));

it("prints A4 at a text size that ignores the system's font size setting", async () => {
  await expoPdfPrinter.printToFile('<p>Fix bike</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});
