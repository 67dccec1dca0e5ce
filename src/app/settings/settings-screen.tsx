import { Screen } from '@/components/common/screen';

export function SettingsScreen() {
  return <Screen />;
}
