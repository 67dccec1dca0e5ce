import { Screen } from '@/components/common/screen';

export function SignInScreen() {
  return <Screen />;
}
