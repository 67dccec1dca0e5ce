import type { Services } from '@/services/services';
import { browserFiles } from '@dev/browser/browser-files';
import { BrowserHighlightedTextInput } from '@dev/browser/browser-highlighted-text-input';
import { browserNetwork } from '@dev/browser/browser-network';
import { BrowserSharing } from '@dev/browser/browser-sharing';
import { browserStorage } from '@dev/browser/browser-storage';
import { createFakeServices } from '@dev/fakes/fake-services';
import { createFakeTokenStorage } from '@dev/fakes/fake-token-storage';

export type BrowserServices = ReturnType<typeof createBrowserServices>;

declare global {
  interface Window {
    /** The running app's services, for end-to-end tests and the browser console. */
    services: BrowserServices;
    /** End-to-end tests define this before the page loads, to adjust services before rendering. */
    configureServices?: (services: BrowserServices) => void;
  }
}

export function createBrowserServices(apiUrl: string) {
  return {
    ...createFakeServices(apiUrl),
    files: browserFiles,
    HighlightedTextInput: BrowserHighlightedTextInput,
    keyValueStorage: browserStorage,
    network: browserNetwork,
    sharing: new BrowserSharing(),
    tokenStorage: createFakeTokenStorage({
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    }),
  } satisfies Services;
}
