import { Screen } from '@/components/common/screen';

export function SyncProblemsScreen() {
  return <Screen />;
}
