import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/capture/person-picker';
import { SheetTitle } from '@/components/common/sheet-title';
import { Button } from '@/components/ui/button';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { selectPerson, type PersonSelection } from '@/domain/person-selection';
import { createRecommendationSchema } from '@/schemas/recommendation';

interface BulkRecommenderSheetProps {
  itemCount: number;
  onSubmit: (person: PersonSelection) => void;
}

export function BulkRecommenderSheet({ itemCount, onSubmit }: BulkRecommenderSheetProps) {
  const { t } = useTranslation(['library', 'common']);
  const { closeSheet } = useCurrentSheet();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRecommendationSchema()),
    defaultValues: { person: selectPerson(null), reason: '', note: '' },
  });
  const { field } = useController({ control, name: 'person' });

  const submitForm = handleSubmit(({ person }) => {
    closeSheet();
    onSubmit(person);
  });

  return (
    <>
      <SheetTitle
        title={t('selection.recommenderTitle', { count: itemCount })}
        message={t('selection.recommenderMessage')}
      />
      <PersonPicker
        label={t('selection.recommender')}
        value={field.value}
        onChange={field.onChange}
        error={formState.errors.person?.typedName?.message}
      />
      <Button
        size="large"
        label={t('common:actions.save')}
        disabled={!field.value.personId && !field.value.typedName.trim()}
        onPress={() => void submitForm()}
      />
    </>
  );
}
