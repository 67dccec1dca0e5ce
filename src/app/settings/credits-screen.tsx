import { Screen } from '@/components/common/screen';

export function CreditsScreen() {
  return <Screen />;
}
