import { Screen } from '@/components/common/screen';

export function ListsScreen() {
  return <Screen />;
}
