import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';

import { NodeFileSystem } from '@test/node/node-file-system';

import { createExpoPhotoPicker } from './photo-picker';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  clean: jest.fn(),
  cleanSingle: jest.fn(),
}));

const library = jest.mocked(ImageCropPicker);
const isAndroid = Platform.OS === 'android';
const EXTERNAL_DIRECTORY = 'file:///storage/emulated/0/Android/data/app.patterncalendar';
const RESULT_URI = isAndroid
  ? `${EXTERNAL_DIRECTORY}/files/Pictures/resized.jpg`
  : 'file:///tmp/picker/resized.jpg';
const DESTINATION_URI = 'file:///data/photos/new.jpg';

const files = new NodeFileSystem();
const copyFile = jest.spyOn(files, 'copy');
const photoPicker = createExpoPhotoPicker(files);

beforeEach(() => {
  jest.resetAllMocks();
  const path = isAndroid ? RESULT_URI : RESULT_URI.replace('file://', '');
  const image = { path, filename: 'original.jpg', size: 1, width: 1600, height: 1200, mime: 'image/jpeg' };
  library.openCamera.mockResolvedValue(image);
  library.openPicker.mockResolvedValue(image);
  library.cleanSingle.mockRejectedValue({ code: 'E_ERROR_WHILE_CLEANING_FILES' });
});

it.each([
  ['camera', 'openCamera'],
  ['gallery', 'openPicker'],
] as const)('asks the %s for a re-encoded photo of at most 1600 px', async (source, method) => {
  await photoPicker.pickPhoto(source, DESTINATION_URI);

  expect(library[method]).toHaveBeenCalledWith({
    mediaType: 'photo',
    compressImageMaxWidth: 1600,
    compressImageMaxHeight: 1600,
    compressImageQuality: 0.8,
  });
});

it('copies the result to destinationUri', async () => {
  expect(await photoPicker.pickPhoto('gallery', DESTINATION_URI)).toBe('picked');

  expect(copyFile).toHaveBeenCalledWith(RESULT_URI, DESTINATION_URI);
});

it.each([
  ['camera', 'files/Pictures'],
  ['gallery', 'cache/temp'],
] as const)(
  'deletes the external copies of a %s photo on Android only',
  async (source, originalDirectory) => {
    await photoPicker.pickPhoto(source, DESTINATION_URI);

    const expectedPaths = isAndroid
      ? [RESULT_URI, `${EXTERNAL_DIRECTORY}/${originalDirectory}/original.jpg`]
      : [];
    expect(library.cleanSingle.mock.calls.flat()).toEqual(expectedPaths);
  },
);

it('cleans up when the copy fails', async () => {
  copyFile.mockRejectedValue(new Error('No space left on device'));

  await expect(photoPicker.pickPhoto('camera', DESTINATION_URI)).rejects.toThrow('No space left');

  expect(library.clean).toHaveBeenCalled();
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'permission-denied'],
  ['E_NO_LIBRARY_PERMISSION', 'permission-denied'],
  ['E_CAMERA_IS_NOT_AVAILABLE', 'unavailable'],
])('reports %s as %s', async (code, status) => {
  library.openCamera.mockRejectedValue({ code });

  expect(await photoPicker.pickPhoto('camera', DESTINATION_URI)).toBe(status);
});

it('rejects when the image cannot be read', async () => {
  library.openPicker.mockRejectedValue({ code: 'E_NO_IMAGE_DATA_FOUND' });

  await expect(photoPicker.pickPhoto('gallery', DESTINATION_URI)).rejects.toEqual({
    code: 'E_NO_IMAGE_DATA_FOUND',
  });
});
