import { printToFileAsync } from 'expo-print';

import { expoPrinter } from './printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const A4 = { width: 595, height: 842, margin: 36 };

it('resolves to the URI of the PDF', async () => {
  expect(await expoPrinter.printToFile('<p>Walk</p>', A4)).toBe('file:///cache/Print/1.pdf');
});

it('passes the page layout with a fixed text zoom', async () => {
  await expoPrinter.printToFile('<p>Walk</p>', A4);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Walk</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});
