import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/common/back-button';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { CatalogCredits } from '@/components/settings/catalog-credits';
import { CreditList } from '@/components/settings/credit-list';
import { SettingsSection } from '@/components/settings/settings-section';
import { Text } from '@/components/ui/text';

const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1';

const DESIGN_CREDITS = [
  {
    name: 'Playfair Display',
    license: OPEN_FONT_LICENSE,
    url: 'https://fonts.google.com/specimen/Playfair+Display',
  },
  {
    name: 'Plus Jakarta Sans',
    license: OPEN_FONT_LICENSE,
    url: 'https://fonts.google.com/specimen/Plus+Jakarta+Sans',
  },
  { name: 'Lucide', license: 'ISC', url: 'https://lucide.dev' },
];

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader title={t('credits.title')} left={<BackButton />} />
      <ScreenScrollView>
        <Text className="px-1 text-muted-foreground">{t('credits.intro')}</Text>
        <SettingsSection title={t('credits.catalog')}>
          <CatalogCredits />
        </SettingsSection>
        <SettingsSection title={t('credits.design')}>
          <CreditList credits={DESIGN_CREDITS} />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}
