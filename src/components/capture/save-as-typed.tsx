import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { DashedAction } from '@/components/capture/dashed-action';
import { OptionSheet } from '@/components/common/option-sheet';
import { TextField } from '@/components/ui/text-field';
import { useIsPremium } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { CATEGORIES } from '@/domain/categories';
import { isCategoryLocked } from '@/domain/entitlements';
import { LIMITS } from '@/domain/limits';
import type { Category } from '@/domain/records';
import { CATEGORY_ICONS } from '@/lib/category-icons';
import { createOptionalText } from '@/schemas/text';

interface SaveAsTypedProps {
  title: string;
  /** Null asks for the category. */
  category: Category | null;
  address: string;
  hasResults: boolean;
  onChangeAddress: (address: string) => void;
  /** A place needs its own tab, for the address and the place search. */
  onChoosePlace: () => void;
  onSave: (fields: { category: Category; address?: string }) => void;
}

export function SaveAsTyped({
  title,
  category,
  address,
  hasResults,
  onChangeAddress,
  onChoosePlace,
  onSave,
}: SaveAsTypedProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { showSheet } = useSheets();
  const isPremium = useIsPremium();
  const parsedAddress = createOptionalText(LIMITS.address).safeParse(address);

  function askForCategory(): void {
    showSheet(
      <OptionSheet
        title={t('typed.categoryTitle', { title })}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`common:category.${value}`),
          description: isCategoryLocked(value, isPremium) ? t('common:locked') : undefined,
          icon: CATEGORY_ICONS[value],
        }))}
        onSelect={(value) => (value === 'place' ? onChoosePlace() : onSave({ category: value }))}
      />,
    );
  }

  function submitTitle(): void {
    if (category === null) askForCategory();
    else if (category !== 'place') onSave({ category });
    else if (parsedAddress.success) onSave({ category, address: parsedAddress.data || undefined });
  }

  return (
    <DashedAction
      icon={PenLine}
      title={t(hasResults ? 'typed.saveInstead' : 'typed.save', { title })}
      hint={t('typed.hint')}
      onPress={submitTitle}
    >
      {category === 'place' && (
        <TextField
          isLabelHidden
          icon={MapPin}
          label={t('typed.placeAddress')}
          placeholder={t('typed.placeAddressPlaceholder')}
          value={address}
          error={parsedAddress.error?.issues[0]?.message}
          autoCapitalize="words"
          returnKeyType="done"
          className="px-3 pb-3"
          onChangeText={onChangeAddress}
        />
      )}
    </DashedAction>
  );
}
