import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/capture/person-picker';
import { SheetTitle } from '@/components/common/sheet-title';
import { Button } from '@/components/ui/button';
import { useSheets } from '@/contexts/sheet-context';
import { selectPerson, type PersonSelection } from '@/domain/person-selection';
import { useSheetDiscardGuard } from '@/hooks/use-discard-guard';
import { createRecommendationSchema } from '@/schemas/recommendation';

interface BulkRecommenderSheetProps {
  itemCount: number;
  /** Unsaved input to start from. */
  draft?: PersonSelection;
  onSubmit: (person: PersonSelection) => void;
}

export function BulkRecommenderSheet(props: BulkRecommenderSheetProps) {
  const { itemCount, draft = selectPerson(null), onSubmit } = props;
  const { t } = useTranslation(['library', 'common']);
  const { showSheet } = useSheets();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRecommendationSchema()),
    defaultValues: { person: draft, reason: '', note: '' },
  });
  const { field } = useController({ control, name: 'person' });
  const closeSheet = useSheetDiscardGuard(field.value.typedName.trim() !== '', () =>
    showSheet(<BulkRecommenderSheet {...props} draft={field.value} />),
  );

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
