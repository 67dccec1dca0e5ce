import type { AxiosAdapter } from 'axios';

import type { AppleSignIn } from '@/services/apple-sign-in';
import type { Billing } from '@/services/billing';
import type { CrashReporter } from '@/services/crash-reporter';
import type { Files } from '@/services/files';
import type { HighlightedTextInputComponent } from '@/services/highlighted-text-input';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Location } from '@/services/location';
import type { Network } from '@/services/network';
import type { Push } from '@/services/push';
import type { Sharing } from '@/services/sharing';
import type { SheetTextInputComponent } from '@/services/sheet-text-input';
import type { StoreReview } from '@/services/store-review';
import type { TokenStorage } from '@/services/token-storage';
import type { LiveSocket } from '@/services/web-socket';

/** Everything that the app needs from its environment. An entry point passes it to `App`. */
export interface Services {
  /** The server's origin, without `/api/v1` or a trailing slash. */
  apiUrl: string;
  appleSignIn: AppleSignIn;
  billing: Billing;
  crashReporter: CrashReporter;
  createWebSocket: (url: string) => LiveSocket;
  files: Files;
  HighlightedTextInput: HighlightedTextInputComponent;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
  keyValueStorage: KeyValueStorage;
  location: Location;
  network: Network;
  push: Push;
  sharing: Sharing;
  SheetTextInput: SheetTextInputComponent;
  storeReview: StoreReview;
  tokenStorage: TokenStorage;
}
