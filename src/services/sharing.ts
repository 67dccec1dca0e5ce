import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { AppState, Linking, Share } from 'react-native';

import type { LocalFile } from '@/services/files';

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  /**
   * Delivers each text or link that another app shares with Sayso, once. A share that arrived
   * earlier is delivered on subscription. Returns a function that removes the listener.
   */
  onIncomingShare(listener: (text: string) => void): () => void;
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: (file) => shareAsync(file.uri, { mimeType: file.mimeType }),

  onIncomingShare(listener) {
    function deliverPendingShare() {
      const payloads = getSharedPayloads();
      if (payloads.length === 0) return;
      clearSharedPayloads();
      listener(payloads.map((payload) => payload.value).join('\n'));
    }

    // A share opens the app through a link, which can arrive while the app is already active.
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && deliverPendingShare()),
      Linking.addEventListener('url', deliverPendingShare),
    ];
    deliverPendingShare();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
