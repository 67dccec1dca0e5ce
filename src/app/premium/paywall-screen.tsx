import { Screen } from '@/components/common/screen';

export function PaywallScreen() {
  return <Screen />;
}
