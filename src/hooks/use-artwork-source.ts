import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { API_PATH } from '@/api/client';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';

export interface ArtworkFields {
  artworkUrl?: string | null;
  photoId?: string | null;
}

/** Prefers the user's own photo. Null when there is no artwork on our server. */
export function useArtworkSource({ artworkUrl, photoId }: ArtworkFields): ImageSource | null {
  const { apiUrl } = useServices();
  const token = useSession().connection?.token;
  const localUri = useStore(
    useAccount().photos.state,
    ({ photos }) => photos.find((photo) => photo.photoId === photoId)?.localUri,
  );

  return useMemo(() => {
    if (localUri) return { uri: localUri };
    if (photoId)
      return {
        uri: `${apiUrl}${API_PATH}/artwork/${photoId}`,
        headers: { Authorization: `Bearer ${token}` },
        cacheKey: photoId,
      };
    return artworkUrl?.startsWith(`${API_PATH}/`) ? { uri: apiUrl + artworkUrl } : null;
  }, [apiUrl, artworkUrl, localUri, photoId, token]);
}
