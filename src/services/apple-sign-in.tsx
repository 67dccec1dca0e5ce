import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The identity token's `nonce` claim is its SHA-256 digest in hexadecimal. */
  nonce: string;
}

export interface AppleButtonProps {
  color: 'black' | 'white';
  height: number;
  onPress: () => void;
}

export interface AppleSignIn {
  /** The system's button, with the logo and wording that App Store review requires. */
  Button: ComponentType<AppleButtonProps>;
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<AppleCredential | null>;
}

const isCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';

function AppleButton({ color, height, onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={color === 'black' ? BLACK : WHITE}
      cornerRadius={height / 2}
      style={{ height }}
      onPress={onPress}
    />
  );
}

export const appleSignIn: AppleSignIn = {
  Button: AppleButton,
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
