import { Screen } from '@/components/common/screen';

export function EditItemScreen() {
  return <Screen />;
}
