import { HttpError } from '@dev/in-memory-server/router';
import { setUpDevice } from '@test/support/in-memory-devices';

const PHOTO = { uri: 'file:///cover.jpg', name: 'cover.jpg', mimeType: 'image/jpeg', size: 100 };

async function setUpQueuedPhoto() {
  const context = await setUpDevice();
  await context.device.photos.add('photo-id', context.device.saveItem(), PHOTO);
  return context;
}

test('a queued photo survives a restart', async () => {
  const { device } = await setUpQueuedPhoto();
  await device.restart();
  expect(device.photos.getPhotos()).toMatchObject([{ photoId: 'photo-id', localUri: PHOTO.uri }]);
});

test('an uploaded photo leaves the queue and the device', async () => {
  const { device, server } = await setUpQueuedPhoto();
  await device.sync();
  expect(server.requests[0]).toMatchObject({ method: 'PUT', path: '/artwork/photo-id' });
  expect(device.photos.getPhotos()).toEqual([]);
  expect(device.files.storedFiles.size).toBe(0);
});

test('a failed upload stays queued and does not block edits', async () => {
  const { device, server, account } = await setUpQueuedPhoto();
  server.failRoute('PUT', '/artwork/{photoId}', new HttpError(507, 'storage_full'));
  expect(await device.sync()).toBe(false);
  expect(device.photos.getPhotos()[0]).not.toHaveProperty('rejectionCode');
  expect(account.getRecords('item')).toHaveLength(1);
});

test('a refused photo is kept with its reason and not sent again', async () => {
  const { device, server } = await setUpQueuedPhoto();
  server.failRoute('PUT', '/artwork/{photoId}', new HttpError(422, 'invalid_image'));
  await device.sync();
  await device.sync();
  expect(device.photos.getPhotos()).toMatchObject([{ rejectionCode: 'invalid_image' }]);
  expect(server.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
});
