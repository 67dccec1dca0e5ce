import { Screen } from '@/components/common/screen';

export function StatsScreen() {
  return <Screen />;
}
