import { appleSignIn } from '@/services/apple-sign-in';
import { unavailableBilling } from '@/services/billing';
import { disabledCrashReporter } from '@/services/crash-reporter';
import { files } from '@/services/files';
import { HighlightedTextInput } from '@/services/highlighted-text-input';
import { keyValueStorage } from '@/services/key-value-storage';
import { location } from '@/services/location';
import { network } from '@/services/network';
import { unavailablePush } from '@/services/push';
import type { Services } from '@/services/services';
import { sharing } from '@/services/sharing';
import { SheetTextInput } from '@/services/sheet-text-input';
import { storeReview } from '@/services/store-review';
import { tokenStorage } from '@/services/token-storage';
import { createWebSocket } from '@/services/web-socket';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    appleSignIn,
    billing: unavailableBilling,
    crashReporter: disabledCrashReporter,
    createWebSocket,
    files,
    HighlightedTextInput,
    keyValueStorage,
    location,
    network,
    push: unavailablePush,
    sharing,
    SheetTextInput,
    storeReview,
    tokenStorage,
  };
}
