import { Screen } from '@/components/common/screen';

export function InboxScreen() {
  return <Screen />;
}
