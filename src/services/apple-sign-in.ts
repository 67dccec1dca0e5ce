import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The identity token's `nonce` claim is its SHA-256 digest in hexadecimal. */
  nonce: string;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<AppleCredential | null>;
}

const isCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';

export const appleSignIn: AppleSignIn = {
  isAvailable: AppleAuthentication.isAvailableAsync,

  async signIn() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('The Apple credential lacks identityToken or authorizationCode');
      }
      return { identityToken, authorizationCode, nonce };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
