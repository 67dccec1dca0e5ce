import { Screen } from '@/components/common/screen';

export function ItemDetailScreen() {
  return <Screen />;
}
