import { Screen } from '@/components/common/screen';

export function FindDetailsScreen() {
  return <Screen />;
}
