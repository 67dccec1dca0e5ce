import { Screen } from '@/components/common/screen';

export function ImportScreen() {
  return <Screen />;
}
