import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';

import { expoPrinter } from './printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const mockImage = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/ImageManipulator/1.jpg' })),
  release: jest.fn(),
};
const mockContext = { renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
}));

afterEach(() => {
  jest.clearAllMocks();
});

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

it('bounds both sides of a downscaled photo', async () => {
  const uri = await expoPrinter.downscalePhoto('file:///photos/a.jpg', 640);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photos/a.jpg', {
    maxWidth: 640,
    maxHeight: 640,
  });
  expect(uri).toBe('file:///cache/ImageManipulator/1.jpg');
});

it('releases the bitmaps when saving a photo fails', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(expoPrinter.downscalePhoto('file:///photos/a.jpg', 640)).rejects.toThrow('ENOSPC');

  expect(mockContext.release).toHaveBeenCalledTimes(1);
  expect(mockImage.release).toHaveBeenCalledTimes(1);
});
