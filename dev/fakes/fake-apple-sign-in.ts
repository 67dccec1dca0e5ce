import type { AppleCredential, AppleSignIn } from '@/services/apple-sign-in';

export class FakeAppleSignIn implements AppleSignIn {
  isSupported = false;
  /** What `signIn` returns; null simulates a cancellation. */
  credential: AppleCredential | null = null;

  async isAvailable() {
    return this.isSupported;
  }

  async signIn() {
    return this.credential;
  }
}
