import { Screen } from '@/components/common/screen';

export function FoldersScreen() {
  return <Screen />;
}
