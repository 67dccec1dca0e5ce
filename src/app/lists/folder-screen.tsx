import { Screen } from '@/components/common/screen';

export function FolderScreen() {
  return <Screen />;
}
