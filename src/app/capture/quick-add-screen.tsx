import { Screen } from '@/components/common/screen';

export function QuickAddScreen() {
  return <Screen />;
}
