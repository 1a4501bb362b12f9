import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createPhotoService } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function mockImage(width: number, height: number) {
  const saveAsync = async ({ format, compress }: { format: string; compress: number }) => ({
    uri: `${compress}.${format}`,
  });
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

function createService(getFileSize = async (_uri: string) => 1000) {
  return createPhotoService({ getFileSize, createFormData: jest.fn() });
}

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('a %i by %i photo is resized on its long edge', async (width, height, expectedSize) => {
  const context = mockImage(width, height);

  await createService().compressPhoto('photo.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is not enlarged', async () => {
  const context = mockImage(800, 600);

  await createService().compressPhoto('photo.jpg');

  expect(context.resize).not.toHaveBeenCalled();
});

test('a HEIC photo that needs no resizing is still saved as JPEG', async () => {
  mockImage(800, 600);

  expect(await createService().compressPhoto('photo.heic')).toBe('0.8.jpeg');
});

test('the quality is lowered until the file is within 2 MB', async () => {
  mockImage(1600, 1600);
  const service = createService(async (uri) => (uri === '0.8.jpeg' ? 2_500_000 : 1_900_000));

  expect(await service.compressPhoto('photo.jpg')).toBe('0.65.jpeg');
});

test('a maxCount of 0 does not open the picker', async () => {
  await createService().pickPhotos(0);

  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});
