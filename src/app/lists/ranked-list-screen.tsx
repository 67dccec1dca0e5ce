import { Screen } from '@/components/common/screen';

export function RankedListScreen() {
  return <Screen />;
}
