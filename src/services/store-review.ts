import { isAvailableAsync, requestReview } from 'expo-store-review';

export interface StoreReview {
  /** Asks the system for its rating prompt. The system decides whether to show it. */
  requestReview(): Promise<void>;
}

export const storeReview: StoreReview = {
  async requestReview() {
    if (await isAvailableAsync()) await requestReview();
  },
};
