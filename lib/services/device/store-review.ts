import { isAvailableAsync, requestReview } from 'expo-store-review';

import type { StoreReview } from '../store-review';

export const deviceStoreReview: StoreReview = {
  async requestReview() {
    if (await isAvailableAsync()) {
      await requestReview();
    }
  },
};
