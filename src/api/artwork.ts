import { UPLOAD_TIMEOUT_MS, type ApiClient } from './client';

/** `formData` holds the image in the field `file`. Repeating an upload is harmless. */
export async function uploadPhoto(
  api: ApiClient,
  photoId: string,
  formData: FormData,
  signal: AbortSignal,
): Promise<void> {
  await api.put(`/artwork/${photoId}`, formData, {
    // Without this header axios sends React Native's FormData as a URL-encoded form on Android.
    headers: { 'Content-Type': 'multipart/form-data' },
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
