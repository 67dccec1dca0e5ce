import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { StackParams } from '@/app/navigation/routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['sayso://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { People: 'invite/:code?' } } },
  },
  // The navigator mounts after sign-in. `getLinkingURL` returns the latest link, whether it
  // launched the app or arrived at Sign-in. Clearing it keeps it from the next account.
  getInitialURL() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
