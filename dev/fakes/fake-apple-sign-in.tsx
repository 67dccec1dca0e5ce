import { Pressable, Text } from 'react-native';

import type { AppleButtonProps, AppleCredential, AppleSignIn } from '@/services/apple-sign-in';

function FakeAppleButton({ color, height, onPress }: AppleButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={{ height, borderRadius: height / 2, backgroundColor: color, justifyContent: 'center' }}
    >
      <Text
        style={{ color: color === 'black' ? 'white' : 'black', fontSize: 18, textAlign: 'center' }}
      >
        Sign in with Apple
      </Text>
    </Pressable>
  );
}

export class FakeAppleSignIn implements AppleSignIn {
  Button = FakeAppleButton;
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
