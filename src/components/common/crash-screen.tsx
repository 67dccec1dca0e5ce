import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';

export function CrashScreen({ onRecover }: { onRecover: () => void }) {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <EmptyState icon={CircleAlert} title={t('crash.title')} message={t('crash.message')}>
          <Button size="large" className="px-8" label={t('crash.recover')} onPress={onRecover} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
