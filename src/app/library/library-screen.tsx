import { Screen } from '@/components/common/screen';

export function LibraryScreen() {
  return <Screen />;
}
