import Constants from 'expo-constants';

import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';

const MIN_CHECK_OFF_COUNT = 5;

/** Returns a function that counts a check-off and asks for a store rating at most once per version. */
export function useReviewRequest(): () => void {
  const { preferences } = useAccount();
  const { storeReview, crashReporter } = useServices();

  return function countCheckOff() {
    const version = Constants.expoConfig?.version ?? '';
    const checkOffCount = preferences.getState().checkOffCount + 1;
    preferences.setState({ checkOffCount });
    if (
      checkOffCount < MIN_CHECK_OFF_COUNT ||
      preferences.getState().reviewRequestedVersion === version
    )
      return;

    preferences.setState({ checkOffCount: 0, reviewRequestedVersion: version });
    storeReview.requestReview().catch((error) => crashReporter.reportError(error));
  };
}
