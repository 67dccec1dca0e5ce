import { createStore, type StoreApi } from 'zustand/vanilla';

import { uploadPhoto } from '@/api/artwork';
import type { ApiClient } from '@/api/client';
import type { Files, LocalFile } from '@/services/files';
import type { AccountStorage } from '@/store/account-storage';

import { isContentRefusal } from './push';

export interface QueuedPhoto {
  photoId: string;
  itemId: string;
  /** Shown until the upload succeeds. Looked up again at each launch. */
  localUri?: string;
  rejectionCode?: string;
}

const PHOTOS_KEY = 'photos';

const getFileKey = (photoId: string) => `${photoId}.jpg`;

async function readPhotos(storage: AccountStorage): Promise<QueuedPhoto[]> {
  return ((await storage.readJson(PHOTOS_KEY)) as QueuedPhoto[] | undefined) ?? [];
}

export async function deleteQueuedPhotoFiles(storage: AccountStorage, files: Files): Promise<void> {
  for (const { photoId } of await readPhotos(storage))
    await files.deleteStoredFile(getFileKey(photoId));
}

/** The user's photos that the server does not have yet. */
export class PhotoQueue {
  readonly state: StoreApi<{ photos: readonly QueuedPhoto[] }>;
  private readonly storage: AccountStorage;
  private readonly files: Files;

  static async open(storage: AccountStorage, files: Files): Promise<PhotoQueue> {
    const photos = await readPhotos(storage);
    for (const photo of photos)
      photo.localUri = (await files.getStoredFile(getFileKey(photo.photoId)))?.uri;
    return new PhotoQueue(storage, files, photos);
  }

  private constructor(storage: AccountStorage, files: Files, photos: QueuedPhoto[]) {
    this.storage = storage;
    this.files = files;
    this.state = createStore<{ photos: readonly QueuedPhoto[] }>(() => ({ photos }));
  }

  getPhotos(): readonly QueuedPhoto[] {
    return this.state.getState().photos;
  }

  /** Resolves once the file and its queue entry are stored. */
  async add(photoId: string, itemId: string, file: LocalFile): Promise<void> {
    const { uri } = await this.files.storeFile(getFileKey(photoId), file);
    await this.save([...this.getPhotos(), { photoId, itemId, localUri: uri }]);
  }

  async remove(photoId: string): Promise<void> {
    await this.save(this.getPhotos().filter((photo) => photo.photoId !== photoId));
    await this.files.deleteStoredFile(getFileKey(photoId));
  }

  /** An undefined `rejectionCode` queues the photo again. */
  setRejectionCode(photoId: string, rejectionCode: string | undefined): Promise<void> {
    return this.save(
      this.getPhotos().map((photo) =>
        photo.photoId === photoId ? { ...photo, rejectionCode } : photo,
      ),
    );
  }

  /** Rejects at the first failure that a retry can fix. */
  async uploadAll(api: ApiClient, signal: AbortSignal): Promise<void> {
    for (const { photoId, rejectionCode } of this.getPhotos()) {
      if (!rejectionCode) await this.upload(api, photoId, signal);
    }
  }

  private async upload(api: ApiClient, photoId: string, signal: AbortSignal): Promise<void> {
    const file = await this.files.getStoredFile(getFileKey(photoId));
    if (!file) return this.setRejectionCode(photoId, 'invalid_image');

    const formData = new FormData();
    await this.files.appendToFormData(formData, 'file', file);
    try {
      await uploadPhoto(api, photoId, formData, signal);
    } catch (error) {
      if (!isContentRefusal(error)) throw error;
      return this.setRejectionCode(
        photoId,
        error.status === 413 ? 'file_too_large' : 'invalid_image',
      );
    }
    await this.remove(photoId);
  }

  private save(photos: readonly QueuedPhoto[]): Promise<void> {
    this.state.setState({ photos });
    return this.storage.writeJson(PHOTOS_KEY, photos);
  }
}
