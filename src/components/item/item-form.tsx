import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { useIsPremium } from '@/contexts/session-context';
import { CATEGORIES } from '@/domain/categories';
import { isCategoryLocked } from '@/domain/entitlements';
import { editItem, getItemFormValues } from '@/domain/item-form';
import type { Item } from '@/domain/records';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';
import { CATEGORY_ICONS } from '@/lib/category-icons';
import { createItemSchema } from '@/schemas/item';

export function ItemForm({ item, focusesNote }: { item: Item; focusesNote?: boolean }) {
  const { t } = useTranslation(['item', 'common']);
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();
  const [initialValues] = useState(() => getItemFormValues(getLibrary(), item));
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createItemSchema()),
  });
  const { value: category, onChange: setCategory } = useController({
    control,
    name: 'category',
  }).field;
  const { isDirty, isSubmitSuccessful } = formState;

  useDiscardGuard(isDirty && !isSubmitSuccessful);
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  const submitForm = handleSubmit((values) =>
    applyEdits(editItem(getLibrary(), item, initialValues, values)),
  );
  const isPlace = category === 'place';

  return (
    <ScreenScrollView contentContainerStyle={{ gap: 16, paddingTop: 8 }}>
      <FormField
        control={control}
        name="title"
        label={t('form.title')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(isPlace ? 'address' : 'creator')}
      />
      {!item.externalId && (
        <View className="gap-1">
          <Text variant="label">{t('form.category')}</Text>
          <View role="radiogroup" className="flex-row flex-wrap gap-x-1.5">
            {CATEGORIES.filter((option) => !isCategoryLocked(option, isPremium)).map((option) => (
              <Chip
                key={option}
                role="radio"
                icon={CATEGORY_ICONS[option]}
                label={t(`common:category.${option}`)}
                isSelected={option === category}
                onPress={() => setCategory(option)}
              />
            ))}
          </View>
        </View>
      )}
      {isPlace ? (
        <FormField
          key="address"
          control={control}
          name="address"
          label={t('form.address')}
          autoCapitalize="words"
          returnKeyType="done"
        />
      ) : (
        <>
          <FormField
            control={control}
            name="creator"
            label={t(`form.creator.${category}`)}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('year')}
          />
          <View className="flex-row gap-3">
            <FormField
              className="flex-1"
              control={control}
              name="year"
              label={t('form.year')}
              inputMode="numeric"
              returnKeyType="done"
            />
            {category === 'tv' && (
              <FormField
                className="flex-1"
                control={control}
                name="seasonCount"
                label={t('seasons.title')}
                inputMode="numeric"
                returnKeyType="done"
              />
            )}
          </View>
        </>
      )}
      <FormField
        control={control}
        name="note"
        label={t('note.label')}
        placeholder={t('form.notePlaceholder')}
        autoFocus={focusesNote}
        multiline
      />
      <FormField
        control={control}
        name="link"
        label={t('link')}
        placeholder={t('form.linkPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button size="large" label={t('common:actions.save')} onPress={() => void submitForm()} />
    </ScreenScrollView>
  );
}
