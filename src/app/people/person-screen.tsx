import { Screen } from '@/components/common/screen';

export function PersonScreen() {
  return <Screen />;
}
