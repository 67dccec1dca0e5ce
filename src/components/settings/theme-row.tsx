import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/common/option-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useSheets } from '@/contexts/sheet-context';
import { THEME_PREFERENCES, useTheme } from '@/contexts/theme-context';

const ICONS = { system: SunMoon, light: Sun, dark: Moon };

export function ThemeRow() {
  const { t } = useTranslation('settings');
  const { showSheet } = useSheets();
  const { preference, setPreference } = useTheme();

  function showOptions(): void {
    const options = THEME_PREFERENCES.map((value) => ({
      value,
      icon: ICONS[value],
      label: t(`theme.${value}`),
      description: value === 'system' ? t('theme.systemDetail') : undefined,
    }));
    showSheet(
      <OptionSheet
        title={t('theme.title')}
        options={options}
        value={preference}
        onSelect={setPreference}
      />,
    );
  }

  return (
    <ListRow
      icon={ICONS[preference]}
      title={t('theme.title')}
      value={t(`theme.${preference}`)}
      onPress={showOptions}
    />
  );
}
