import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/app';
import { createPhoneServices } from '@/services/phone-services';
import type { Services } from '@/services/services';
import { createBrowserServices } from '@dev/browser/browser-services';
import { installPreviewStyles } from '@dev/browser/preview-styles';
import { FakeBilling } from '@dev/fakes/fake-billing';
import { FakePush } from '@dev/fakes/fake-push';

// The development API runs on the machine that serves the bundle.
const getApiUrl = (hostname: string) =>
  `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

function createDevServices(): Services {
  if (Platform.OS === 'web') {
    installPreviewStyles();
    window.services = createBrowserServices(getApiUrl(window.location.hostname));
    window.configureServices?.(window.services);
    return window.services;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const phoneServices = createPhoneServices(getApiUrl(hostname));
  // Expo Go has no share extension, and on iOS expo-sharing throws when asked for its payloads.
  if (isRunningInExpoGo()) {
    phoneServices.sharing = { ...phoneServices.sharing, onIncomingShare: () => () => undefined };
  }
  return { ...phoneServices, billing: new FakeBilling(), push: new FakePush() };
}

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
