import { TextInput } from 'react-native';

import { disabledCrashReporter } from '@/services/crash-reporter';
import { HighlightedTextInput } from '@/services/highlighted-text-input';
import type { Services } from '@/services/services';
import { createWebSocket } from '@/services/web-socket';
import { FakeAppleSignIn } from '@dev/fakes/fake-apple-sign-in';
import { FakeBilling } from '@dev/fakes/fake-billing';
import { FakeFiles } from '@dev/fakes/fake-files';
import { FakeLocation } from '@dev/fakes/fake-location';
import { FakeNetwork } from '@dev/fakes/fake-network';
import { FakePush } from '@dev/fakes/fake-push';
import { FakeSharing } from '@dev/fakes/fake-sharing';
import { createFakeTokenStorage } from '@dev/fakes/fake-token-storage';
import { MemoryStorage } from '@dev/fakes/memory-storage';

/** Services that live in memory, with fields that a test can set and inspect. */
export function createFakeServices(apiUrl: string) {
  return {
    apiUrl,
    appleSignIn: new FakeAppleSignIn(),
    billing: new FakeBilling(),
    crashReporter: { ...disabledCrashReporter },
    createWebSocket,
    files: new FakeFiles(),
    HighlightedTextInput,
    keyValueStorage: new MemoryStorage(),
    location: new FakeLocation(),
    network: new FakeNetwork(),
    push: new FakePush(),
    sharing: new FakeSharing(),
    SheetTextInput: TextInput,
    storeReview: { requestReview: async () => {} },
    tokenStorage: createFakeTokenStorage(new MemoryStorage()),
  } satisfies Services;
}
