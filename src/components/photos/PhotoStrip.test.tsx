import { buildPhotoUrls } from '@dev/fakeServer/handlers/photos';
import { createTestServices, startTestServer } from '@dev/testing';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/shared/Button';
import { ToastHost } from '@/components/shared/ToastHost';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { configureApiClient } from '@/lib/api/client';
import type { PhotoUrls } from '@/lib/api/generated';
import { confirmUploadsFinished } from '@/lib/photoUploads';
import { ServicesContext } from '@/services/ServicesContext';

import { PhotoStrip } from './PhotoStrip';

interface PhotoFormProps {
  maxCount: number;
  initialPhotos: PhotoUrls[];
  onSave: (photoIds: string[]) => void;
}

function PhotoForm({ maxCount, initialPhotos, onSave }: PhotoFormProps) {
  const [photos, setPhotos] = useState(initialPhotos);
  const uploads = usePhotoUploads({ purpose: 'venue', maxCount, photos, onChange: setPhotos });
  const saveForm = () => confirmUploadsFinished(uploads) && onSave(photos.map((photo) => photo.id));
  return (
    <>
      <PhotoStrip uploads={uploads} label="Photos" />
      <Button label="Save" onPress={saveForm} />
    </>
  );
}

async function renderForm({ maxCount = 12, photoIds = [] as string[] } = {}) {
  const server = await startTestServer();
  const { accessToken } = server.state.createUser();
  configureApiClient({
    baseUrl: server.url,
    getAccessToken: () => accessToken,
    onUnauthorized: jest.fn(),
  });
  const services = createTestServices();
  const onSave = jest.fn();
  render(
    <ServicesContext
      value={{ ...services, apiBaseUrl: server.url, connectivity: { subscribe: jest.fn() } }}
    >
      <NavigationContainer>
        <BottomSheetModalProvider>
          <PhotoForm
            maxCount={maxCount}
            initialPhotos={photoIds.map((id) => buildPhotoUrls(id))}
            onSave={onSave}
          />
        </BottomSheetModalProvider>
      </NavigationContainer>
      <ToastHost />
    </ServicesContext>,
  );
  return { server, services, onSave };
}

async function pressButtons(...names: string[]) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

test('uploads the compressed copy of each picked photo, in order', async () => {
  const { server, services } = await renderForm();
  services.photos.pickPhotos.mockResolvedValue(['file:///first.heic', 'file:///second.heic']);

  await pressButtons('Add photo', 'Choose from library');

  await screen.findByRole('button', { name: 'Remove photo 2' });
  expect(services.photos.createFormData.mock.calls).toEqual([
    ['file:///first.heic.jpg'],
    ['file:///second.heic.jpg'],
  ]);
  expect(server.getRequests('POST', '/v1/photos')).toHaveLength(2);
});

test('limits the picker to the remaining count, and hides the add tile at the maximum', async () => {
  const { services } = await renderForm({ maxCount: 3, photoIds: ['a', 'b'] });

  await pressButtons('Add photo', 'Choose from library');

  await screen.findByRole('button', { name: 'Remove photo 3' });
  expect(services.photos.pickPhotos).toHaveBeenCalledWith(1);
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('replaces the photo when the maximum is one', async () => {
  const { server, onSave } = await renderForm({ maxCount: 1, photoIds: ['old'] });
  server.router.addRoute('POST', '/v1/photos', () => buildPhotoUrls('new'));

  await pressButtons('Add photo', 'Choose from library');
  await waitFor(() => expect(server.getRequests('POST', '/v1/photos')).toHaveLength(1));
  await screen.findByText('1/1');
  await pressButtons('Save');

  expect(onSave).toHaveBeenCalledWith(['new']);
});

test('a failed upload keeps the other photos and succeeds on retry', async () => {
  const { server, onSave } = await renderForm({ photoIds: ['a'] });
  server.isReachable = false;
  await pressButtons('Add photo', 'Choose from library');
  await screen.findByText('That photo didn’t upload');

  server.isReachable = true;
  await pressButtons('Retry upload');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  await pressButtons('Save');

  expect(onSave).toHaveBeenCalledWith(['a', expect.any(String)]);
});

test('a refused upload shows the reason and blocks saving', async () => {
  const { server, onSave } = await renderForm();
  server.refuseRequests('POST', '/v1/photos', 429, {
    code: 'rate_limited',
    message: 'Too many today.',
  });
  await pressButtons('Add photo', 'Choose from library');
  await screen.findByText('Too many today.');

  await pressButtons('Save');

  expect(
    await screen.findByText('Retry or remove the photo that didn’t upload.'),
  ).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test('an unfinished upload blocks saving', async () => {
  const { services, onSave } = await renderForm();
  services.photos.compressPhoto.mockReturnValue(new Promise(() => {}));

  await pressButtons('Add photo', 'Choose from library', 'Save');

  expect(await screen.findByText('Wait a moment for your photos to upload.')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test('a photo removed during an upload stays removed', async () => {
  const { server, services, onSave } = await renderForm({ photoIds: ['a', 'b'] });
  server.router.addRoute('POST', '/v1/photos', () => buildPhotoUrls('c'));
  let finishCompression = (_uri: string) => {};
  services.photos.compressPhoto.mockReturnValue(
    new Promise((resolve) => (finishCompression = resolve)),
  );
  await pressButtons('Add photo', 'Choose from library', 'Remove photo 1');

  await act(async () => finishCompression('file:///compressed.jpg'));
  await screen.findByRole('button', { name: 'Remove photo 2' });
  await pressButtons('Save');

  expect(onSave).toHaveBeenCalledWith(['b', 'c']);
});

test('cancelling an upload lets the next one start', async () => {
  const { server, services } = await renderForm();
  services.photos.pickPhotos.mockResolvedValue(['file:///first.heic', 'file:///second.heic']);
  services.photos.compressPhoto.mockReturnValueOnce(new Promise(() => {}));
  await pressButtons('Add photo', 'Choose from library');

  await userEvent.press((await screen.findAllByRole('button', { name: 'Cancel upload' }))[0]!);

  await screen.findByRole('button', { name: 'Remove photo 1' });
  expect(server.getRequests('POST', '/v1/photos')).toHaveLength(1);
});

test('making a photo the cover moves it first', async () => {
  const { onSave } = await renderForm({ photoIds: ['a', 'b', 'c'] });

  await pressButtons('Photo 3', 'Make cover', 'Save');

  expect(onSave).toHaveBeenCalledWith(['c', 'a', 'b']);
});

test('a denied camera permission is explained, with a link to Settings', async () => {
  const { services } = await renderForm();
  services.camera.requestPermission.mockResolvedValue('blocked');

  await pressButtons('Add photo', 'Take a photo');

  expect(await screen.findByText('Fernfork can’t use the camera')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(services.photos.takePhoto).not.toHaveBeenCalled();
});
