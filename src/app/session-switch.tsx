import { StatusBar } from 'expo-status-bar';

import { SignInScreen } from '@/app/sign-in/sign-in-screen';
import { SignedInApp } from '@/app/signed-in-app';
import { AccountProvider } from '@/contexts/account-context';
import { useSession } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';

/** Shows sign-in or the signed-in app, and nothing while the stored session is being read. */
export function SessionSwitch() {
  const { status } = useSession();
  const { scheme } = useTheme();
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {status === 'signedOut' && <SignInScreen />}
      {status === 'signedIn' && (
        <AccountProvider>
          <SignedInApp />
        </AccountProvider>
      )}
    </>
  );
}
