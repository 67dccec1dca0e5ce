import { Screen } from '@/components/common/screen';

export function PeopleScreen() {
  return <Screen />;
}
